// A type's floor plan and its mirror image, each of which can be set from an image or a PDF.

import { useMutation } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { LIMITS } from "handover-rules/limits";
import { useState } from "react";
import useForm from "../../hooks/useForm";
import { uploadPlan } from "../../services/api/unitTypes";
import PlanPreview from "../plans/PlanPreview";
import {
  Button,
  Card,
  ErrorNotice,
  FilterPills,
  FormDialog,
  Text,
  TextField,
  useToast,
} from "../shared";
import useUnitTypeChange from "./useUnitTypeChange";

const PICKING = { type: ["application/pdf", "image/*"], base64: false };
const WAYS = [
  { value: false, label: "As drawn" },
  { value: true, label: "Mirrored" },
];

const isPdf = ({ name, mimeType }) => mimeType === "application/pdf" || /\.pdf$/i.test(name);

function PageDialog({ name, save, onDismiss }) {
  const form = useForm({
    initial: { page: "1" },
    check: ({ page }) => ({
      page: /^[1-9]\d{0,3}$/.test(page.trim()) ? null : "Enter a page number.",
    }),
    save: ({ page }) => save(Number(page)),
    onSaved: onDismiss,
  });
  return (
    <FormDialog form={form} title={name} action="Use this page" onDismiss={onDismiss}>
      <TextField label="Page with the plan" inputMode="numeric" {...form.text("page")} />
    </FormDialog>
  );
}

export default function PlanCard({ type }) {
  const toast = useToast();
  const [mirrored, setMirrored] = useState(false);
  const [pdf, setPdf] = useState(null);
  const upload = useUnitTypeChange(type.developmentId, (file) => uploadPlan(type.id, file));

  async function save(picked, page) {
    await upload.mutateAsync({ picked, page, mirrored });
    toast("Floor plan saved");
  }

  const choosing = useMutation({
    async mutationFn() {
      const [picked] = (await getDocumentAsync(PICKING)).assets ?? [];
      if (!picked) return;
      if (picked.size > LIMITS.imageBytes) throw new Error("That file is over the limit of 15 MB.");
      if (isPdf(picked)) setPdf(picked);
      else await save(picked);
    },
  });

  const plan = mirrored ? type.mirroredPlan : type.plan;
  let advice = "Owners tap it to show where a defect is. Use an image or a PDF of up to 15 MB.";
  if (plan) advice = "Defects that are pinned already keep the plan that they were pinned on.";
  if (mirrored)
    advice = "This is flipped for you. If its words read backwards, choose a mirrored drawing.";

  return (
    <Card title="Floor plan">
      {plan && (
        <>
          <FilterPills
            wrap
            label="Way round"
            options={WAYS}
            value={mirrored}
            onChange={setMirrored}
          />
          <PlanPreview plan={plan} label={`Floor plan of ${type.name}`} />
        </>
      )}
      <Text variant="small" tone="muted">
        {`${advice} Contractors see all of a plan, so it must name nobody.`}
      </Text>
      <ErrorNotice error={choosing.error} />
      <Button
        variant="grey"
        icon="upload"
        title={mirrored ? "Choose a mirrored drawing" : plan ? "Replace the plan" : "Choose a plan"}
        loading={upload.isPending}
        onPress={choosing.mutate}
      />
      {pdf && (
        <PageDialog
          name={pdf.name}
          save={(page) => save(pdf, page)}
          onDismiss={() => setPdf(null)}
        />
      )}
    </Card>
  );
}
