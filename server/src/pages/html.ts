/** Wraps `markup` that is already escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

function toMarkup(value: Html | string | number): string {
  if (value instanceof Html) return value.markup;
  return String(value).replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

/** `html` is a template tag that escapes every interpolated value except an `Html` instance. */
export function html(
  strings: TemplateStringsArray,
  ...values: (Html | string | number)[]
): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(toMarkup)));
}
