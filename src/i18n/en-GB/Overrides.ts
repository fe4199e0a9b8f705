/**
 * `Overrides` allows any subset of the keys of `Texts`; i18next falls back to `en` for the omitted
 * keys.
 */
export type Overrides<Texts> = {
  [Key in keyof Texts]?: Texts[Key] extends string
    ? string
    : Overrides<Texts[Key]>;
};
