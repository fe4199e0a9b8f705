declare module 'street-types' {
  const suffixes: { suffix: string; abbrs: string[]; standardAbbr: string }[];
  export = suffixes;
}
