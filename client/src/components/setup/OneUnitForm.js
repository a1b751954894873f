// Adds units one at a time. The block and level stay, ready for the next door along.

import { unitPartProblems } from "handover-rules/unitRefs";
import { useState } from "react";
import useForm from "../../hooks/useForm";
import { useAddUnit } from "./useSetup";
import { TextField, useToast } from "../shared";
import FormScreen from "./FormScreen";
import { NUMBER_FIELD } from "./setupWords";

export default function OneUnitForm({ developmentId, intro }) {
  const toast = useToast();
  const [floor, setFloor] = useState({ block: "", level: "" });
  const add = useAddUnit().mutateAsync;
  const form = useForm({
    draft: { name: `oneUnit:${developmentId}`, title: "New unit" },
    initial: { ...floor, unitNo: "" },
    check: unitPartProblems,
    save: (parts) => add({ ...parts, developmentId, level: Number(parts.level) }),
    onSaved({ ref }, { block, level }) {
      toast(`${ref} added`);
      setFloor({ block, level });
    },
  });

  return (
    <FormScreen form={form} action="Add unit" intro={intro}>
      <TextField
        label="Block"
        placeholder="12A"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={4}
        {...form.text("block")}
      />
      <TextField label="Level" placeholder="5" {...NUMBER_FIELD} {...form.text("level")} />
      <TextField label="Unit number" placeholder="34" {...NUMBER_FIELD} {...form.text("unitNo")} />
    </FormScreen>
  );
}
