// A template tag that escapes every value put into it, so users' text cannot become HTML.

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function render(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join("");
  if (value == null || value === false) return "";
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Nested results of this tag, and arrays of them, are kept as they are. Read `.text` at the end. */
export const markup = (parts, ...values) =>
  new Markup(parts.map((part, index) => part + render(values[index])).join(""));
