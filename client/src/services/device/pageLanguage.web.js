// Names the page's language, by which a browser picks its fonts and a screen reader its voice.

export function markPageLanguage(language) {
  document.documentElement.lang = language;
}
