// Makes a sign-off report and hands it to the printer. Leaving the screen stops the work.

import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { gatherReport } from "../../services/reports/gatherReport";
import { reportHtml } from "../../services/reports/reportHtml";
import { printPdf } from "../../services/device/print";

const PROGRESS_EVERY = 10;

/** The mutation's data is `{ printed }`: false when there was nothing to report. */
export default function useReport({ site, unitId, subject }) {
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
      const { developmentId, developmentName, timezone } = site;
      const report = await gatherReport({ developmentId, unitId }, { signal, onProgress });
      if (signal.aborted || (report.defects.length === 0 && !report.inspection))
        return { printed: false };

      const html = reportHtml({
        ...report,
        developmentName,
        timezone,
        subject,
        madeAt: new Date(),
      });
      await printPdf({ html, filename: `sign-off-${subject.replace(/\W+/g, "-")}.pdf` });
      return { printed: true };
    },
  });
  return { ...making, progress };
}
