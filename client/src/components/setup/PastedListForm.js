// Takes a list by paste or from a file, and previews it: every record, or else every bad line.

import { countOf } from "handover-rules/wording";
import { useDeferredValue, useMemo } from "react";
import { StyleSheet } from "react-native";
import useForm from "../../hooks/useForm";
import useListFile from "./useListFile";
import {
  Button,
  Card,
  DraftNotice,
  ErrorNotice,
  Notice,
  PagedList,
  Screen,
  Text,
  TextField,
} from "../shared";
import RowCard from "./RowCard";

const NOTHING = { records: [], problems: [] };

/** `parse` must keep its identity between renders. `rowOf` gives a record's title and detail. */
export default function PastedListForm({
  draftName,
  intro,
  field,
  noun,
  verb,
  parse,
  rowOf,
  change,
  onSaved,
}) {
  const form = useForm({
    draft: { name: draftName, title: field.label },
    initial: { text: "" },
    save: ({ text }) => change.mutateAsync(text),
    onSaved,
  });
  const { text } = form.values;
  const replaceText = (next) => form.edit({ text: next });
  const file = useListFile(replaceText);

  const settledText = useDeferredValue(text);
  const parsed = useMemo(
    () => (settledText.trim() ? parse(settledText) : NOTHING),
    [parse, settledText],
  );
  const refusedLines = form.error?.data?.problems;
  const problems = refusedLines ?? parsed.problems;
  const isClean = problems.length === 0;
  const count = isClean ? parsed.records.length : 0;

  return (
    <Screen
      scroll={false}
      footer={
        <>
          {!refusedLines && <ErrorNotice error={form.error} />}
          <Button
            title={count > 0 ? `${verb} ${countOf(count, noun)}` : `${verb} ${noun}s`}
            disabled={count === 0}
            disabledReason={isClean ? undefined : `Fix ${countOf(problems.length, "line")} first.`}
            loading={form.saving}
            onPress={form.submit}
          />
        </>
      }
    >
      <PagedList
        items={isClean ? parsed.records : problems}
        keyExtractor={({ line }) => String(line)}
        renderItem={({ item }) =>
          item.error ? (
            <Notice tone="warning" title={`Line ${item.line}`}>
              {item.error}
            </Notice>
          ) : (
            <RowCard {...rowOf(item)} />
          )
        }
        header={
          <>
            {intro}
            <DraftNotice form={form} />
            <Card>
              <TextField
                multiline
                numberOfLines={6}
                autoCapitalize="none"
                autoCorrect={false}
                value={text}
                editable={!form.saving}
                onChangeText={(typed) => {
                  file.reset();
                  replaceText(typed);
                }}
                {...field}
              />
              <Button
                compact
                variant="grey"
                icon="upload"
                title="Choose a CSV file"
                onPress={file.choose}
                style={styles.file}
              />
              <ErrorNotice error={file.error} />
            </Card>
            {(count > 0 || !isClean) && (
              <Text variant="heading" aria-live="polite">
                {isClean
                  ? `Preview: ${countOf(count, noun)}`
                  : `${countOf(problems.length, "line")} to fix`}
              </Text>
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ file: { alignSelf: "flex-start" } });
