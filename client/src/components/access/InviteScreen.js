// Where an invite link leads. Opening it uses nothing up; accepting does.

import { t } from "handover-rules/language";
import { useInvite, useJoin } from "./useAccess";
import { Button, Notice, QueryState } from "../shared";
import AccessFrame from "./AccessFrame";
import InviteCodeForm from "./InviteCodeForm";
import JoinForm from "./JoinForm";
import LeaveButton from "./LeaveButton";

const GONE = 410;

function Invite({ code, onOtherCode, onForgot }) {
  const query = useInvite(code);
  const join = useJoin(code);
  const refusal = [query.error, join.error].find((error) => error?.status === GONE);
  if (refusal) {
    return (
      <>
        <Notice tone="danger">{refusal.message}</Notice>
        <Button variant="grey" title={t("Enter another invite")} onPress={onOtherCode} />
      </>
    );
  }
  return (
    <QueryState query={query}>
      {(invite) => <JoinForm invite={invite} join={join} onForgot={onForgot} />}
    </QueryState>
  );
}

export default function InviteScreen({ navigation, route }) {
  const code = route.params?.code;
  const setCode = (next) => navigation.setParams({ code: next });
  return (
    <AccessFrame title={t("Your invite")} below={<LeaveButton />}>
      {code ? (
        <Invite
          key={code}
          code={code}
          onOtherCode={() => setCode(undefined)}
          onForgot={() => navigation.navigate("ForgotPassword", { invite: code })}
        />
      ) : (
        <InviteCodeForm onCode={setCode} />
      )}
    </AccessFrame>
  );
}
