// Chooses the app's language: as a pill before sign-in, or as a row of Account.

import { LANGUAGES, t } from "handover-rules/language";
import { useState } from "react";
import { useUser } from "../../context/SessionContext";
import useLanguage from "../../hooks/useLanguage";
import { chooseLanguage } from "../../services/language/languageStore";
import { Card, ChoiceDialog, ListRow, Notice, Pill } from "../shared";

const OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }));

export default function LanguageSwitch({ pill }) {
  const language = useLanguage();
  const isStaff = useUser()?.role === "staff";
  const [choosing, setChoosing] = useState(false);
  const [failed, setFailed] = useState(false);
  if (isStaff) return null;

  function choose(next) {
    setFailed(false);
    chooseLanguage(next).catch(() => setFailed(true));
  }

  const [title, name, open] = [t("Language"), LANGUAGES[language], () => setChoosing(true)];
  return (
    <>
      {pill ? (
        <Pill opens icon="globe" label={name} aria-label={`${title}: ${name}`} onPress={open} />
      ) : (
        <Card flush>
          <ListRow icon="globe" title={title} detail={name} onPress={open} />
        </Card>
      )}
      {failed && (
        <Notice tone="warning">
          {t("That language could not be downloaded. Try again when you have a connection.")}
        </Notice>
      )}
      <ChoiceDialog
        visible={choosing}
        title={title}
        options={OPTIONS}
        value={language}
        onChoose={choose}
        onDismiss={() => setChoosing(false)}
      />
    </>
  );
}
