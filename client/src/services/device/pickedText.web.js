// Reads a file that the browser's picker has handed over.

export const readPickedText = ({ file }) => file.text();
