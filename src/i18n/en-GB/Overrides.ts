/** Any subset of the keys of `Texts`; i18next falls back to `en` for the others. */
export type Overrides<Texts> = {
  [Key in keyof Texts]?: Texts[Key] extends string
    ? string
    : Overrides<Texts[Key]>;
};
