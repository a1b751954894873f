// The values of a small form of text fields, and the problem with each.
// `checks` maps a field's name to a function that gives a sentence, or null when it is fine.

import { useState } from "react";

export default function useForm(initial, checks = {}) {
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState({});

  /** Props for the TextField of `name`. */
  const field = (name) => ({
    value: values[name],
    error: errors[name],
    onChangeText(text) {
      setValues((current) => ({ ...current, [name]: text }));
      setErrors((current) => ({ ...current, [name]: null }));
    },
  });

  /** Shows the problems with the named fields, or with all, and says whether there are none. */
  function validate(names = Object.keys(checks)) {
    const problems = names.map((name) => [name, checks[name]?.(values[name])]);
    setErrors(Object.fromEntries(problems));
    return problems.every(([, problem]) => !problem);
  }

  return { values, field, validate, reset: () => setValues(initial) };
}
