// One firm: its name, its main contractor, its workers, and the way to merge it.

import { useState } from "react";
import useForm from "../../hooks/useForm";
import useOpenTab from "../../hooks/useOpenTab";
import { Button, Fact, FormDialog, Row, Select, TextField, useToast } from "../shared";
import MergeFirmModal from "./MergeFirmModal";
import { missing, NAME_FIELD } from "./setupWords";
import { useChangeFirm } from "./useSetup";

const ALONE = "Give it a company name, and workmates can be invited to it.";
const OVERSEEN =
  "A main contractor sees this firm's jobs and can pass them on. It never sees who owns a unit.";

const asOption = ({ id, name }) => ({ value: id, label: name });

export default function FirmModal({ firm, firms, onInvite, onDismiss }) {
  const toast = useToast();
  const openTab = useOpenTab();
  const [merging, setMerging] = useState(false);
  const change = useChangeFirm(firm.id).mutateAsync;
  const others = firms.filter(({ id }) => id !== firm.id);
  const led = others.filter(({ parentId }) => parentId === firm.id);
  const form = useForm({
    draft: { name: `firm:${firm.id}`, title: `Change ${firm.name}` },
    initial: { name: firm.name, parentId: firm.parentId },
    check: ({ name }) => ({ name: missing(name, "Enter the firm's name.") }),
    save: ({ name, parentId }) =>
      change({
        name: name.trim() === firm.name ? undefined : name,
        parentId: parentId === firm.parentId ? undefined : parentId,
      }),
    onSaved(reply) {
      toast(`${reply.firm.name} saved`);
      onDismiss();
    },
  });

  function showCases() {
    onDismiss();
    openTab("Cases", { firmId: firm.id });
  }

  return (
    <FormDialog
      form={form}
      title={firm.name}
      extra={
        others.length > 0 && (
          <Button variant="text" title="Merge" onPress={() => setMerging(true)} />
        )
      }
      onDismiss={onDismiss}
    >
      <TextField
        label="Name"
        hint={firm.named ? undefined : ALONE}
        {...NAME_FIELD}
        {...form.text("name")}
      />
      {led.length > 0 ? (
        <Fact label="Main contractor of">{led.map(({ name }) => name).join(", ")}</Fact>
      ) : (
        <Select
          label="Works under"
          clearLabel="No main contractor"
          hint={OVERSEEN}
          options={others.filter(({ parentId }) => !parentId).map(asOption)}
          {...form.choice("parentId")}
        />
      )}
      <Fact label="Workers">
        {firm.workers.map(({ displayName }) => displayName).join(", ") ||
          "None left, so it cannot be given work."}
      </Fact>
      <Row wrap>
        {firm.named && (
          <Button
            compact
            variant="grey"
            icon="user-plus"
            title="Invite a worker"
            onPress={() => onInvite(firm.name)}
          />
        )}
        <Button compact variant="grey" icon="list" title="Open cases" onPress={showCases} />
      </Row>
      {merging && (
        <MergeFirmModal
          firm={firm}
          options={others.map(asOption)}
          onDismiss={() => setMerging(false)}
        />
      )}
    </FormDialog>
  );
}
