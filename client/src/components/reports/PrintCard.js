// A document's button, with the progress of its photos. Leaving the screen stops the work.

import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { t } from "handover-rules/language";
import { PRINT_LABEL, printPdf } from "../../services/device/print";
import { Button, Card, ErrorNotice, Notice, ProgressBar, Text } from "../shared";

const PROGRESS_EVERY = 10;

/** The mutation's data is `{ isEmpty }`. */
function usePrinting({ site: { developmentName, timezone }, subject, name, make }) {
  const [progress, setProgress] = useState(null);
  const aborter = useRef(null);
  useEffect(() => () => aborter.current?.abort(), []);

  function onProgress(next) {
    if (next.done % PROGRESS_EVERY === 1 || next.done === next.total) setProgress(next);
  }

  const making = useMutation({
    async mutationFn() {
      setProgress(null);
      aborter.current = new AbortController();
      const { signal } = aborter.current;
      const page = { developmentName, timezone, subject, madeAt: new Date() };
      const html = await make(page, { signal, onProgress });
      const filename = `${name}-${subject.replace(/\W+/g, "-")}.pdf`;
      if (html && !signal.aborted) await printPdf({ html, filename });
      return { isEmpty: !html };
    },
  });
  return { ...making, progress };
}

/**
 * `make(page, { signal, onProgress })` gives the document's HTML, or nothing if it would be empty,
 * when `ifEmpty` is shown. `name` begins the file's name, and `children` say what it holds.
 */
export default function PrintCard({ ifEmpty, children, ...document }) {
  const { mutate, isPending, progress, error, data } = usePrinting(document);
  return (
    <Card title={document.subject}>
      <Text tone="muted">{children}</Text>
      {isPending && progress ? (
        <>
          <ProgressBar label={t("Photos loaded")} value={progress.done / progress.total} />
          <Text variant="small">
            {t("Loading photos: {done} of {total}", { done: progress.done, total: progress.total })}
          </Text>
        </>
      ) : null}
      {data?.isEmpty && <Notice title={t("Nothing to report yet")}>{ifEmpty}</Notice>}
      <ErrorNotice error={error} />
      <Button
        icon="file-text"
        title={t(PRINT_LABEL)}
        disabled={isPending}
        loading={isPending && !progress}
        onPress={mutate}
      />
    </Card>
  );
}
