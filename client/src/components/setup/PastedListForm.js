// Takes a list by paste or from a file, and previews it: every record, or else every bad line.

import { countOf } from "handover-rules/wording";
import { useDeferredValue, useMemo } from "react";
import { StyleSheet } from "react-native";
import useForm from "../../hooks/useForm";
import { joinDetails } from "../../utils/words";
import useListFile from "./useListFile";
import {
  Button,
  Card,
  Chip,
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

/**
 * `parse` must keep its identity between renders. `rowOf` gives a record's title and detail. A
 * record that has a `skipReasonOf` is not counted, and if all have, only `actionIfNoneNew` can be taken.
 */
export default function PastedListForm({
  draftName,
  intro,
  field,
  noun,
  verb,
  parse,
  rowOf,
  skipReasonOf = () => null,
  actionIfNoneNew,
  save,
  onSaved,
}) {
  const form = useForm({
    draft: { name: draftName, title: field.label },
    initial: { text: "" },
    save: ({ text }) => save(text),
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
  const records = isClean ? parsed.records : [];
  const count = records.filter((record) => !skipReasonOf(record)).length;
  const skipped = records.length - count;
  const action = count > 0 ? `${verb} ${countOf(count, noun)}` : skipped > 0 && actionIfNoneNew;
  const preview = joinDetails(
    `Preview: ${countOf(count, noun)}`,
    skipped > 0 && `${skipped.toLocaleString("en-SG")} skipped`,
  );

  return (
    <Screen
      scroll={false}
      footer={
        <>
          {!refusedLines && <ErrorNotice error={form.error} />}
          <Button
            title={action || `${verb} ${noun}s`}
            disabled={!action}
            disabledReason={isClean ? undefined : `Fix ${countOf(problems.length, "line")} first.`}
            loading={form.saving}
            onPress={form.submit}
          />
        </>
      }
    >
      <PagedList
        items={isClean ? records : problems}
        keyExtractor={({ line }, index) => `${line} ${index}`}
        renderItem={({ item }) =>
          item.error ? (
            <Notice tone="warning" title={`Line ${item.line}`}>
              {item.error}
            </Notice>
          ) : (
            <RowCard
              {...rowOf(item)}
              right={skipReasonOf(item) && <Chip label={skipReasonOf(item)} tone="neutral" />}
            />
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
                title="Choose a CSV or XLSX file"
                loading={file.reading}
                onPress={file.choose}
                style={styles.file}
              />
              <ErrorNotice error={file.error} />
            </Card>
            {(records.length > 0 || !isClean) && (
              <Text variant="heading" aria-live="polite">
                {isClean ? preview : `${countOf(problems.length, "line")} to fix`}
              </Text>
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ file: { alignSelf: "flex-start" } });
