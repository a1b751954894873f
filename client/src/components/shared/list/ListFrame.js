// On a phone a covered screen keeps its layout, so a list needs no help. See the browser's twin.

export default function ListFrame({ children }) {
  return children;
}
