import { readLockerCode, refusalText } from '@paddlehatch/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { Input } from '../../components/ui/Input';
import { Notice } from '../../components/ui/Notice';
import { PageTitle } from '../../components/ui/PageTitle';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { ScanWindow } from '../../components/unlock/ScanWindow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../stores/services';

/** Calls `onPass` once, with a code that `refusalOf` lets through or, if skipped, with nothing. */
export function ScannerView({ title, lead, submitLabel, refusalOf, canSkip, onPass }) {
  const { t } = useTranslation();
  const { scans } = useServices();
  const [isTyping, setIsTyping] = useState(false);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(null);
  // The camera reports the same code many times, faster than the screen can change.
  const hasPassed = useRef(false);
  useAnnouncement(problem);

  function pass(code) {
    if (hasPassed.current) return;
    hasPassed.current = true;
    if (code) scans.remember(code);
    onPass(code);
  }

  function check(text) {
    const refusal = refusalOf(text);
    if (refusal) setProblem(refusalText(t, refusal));
    else pass(readLockerCode(text));
  }

  const problemNotice = problem && <Notice tone="danger" body={problem} />;
  const otherWays = (
    <Row>
      <Button
        grow
        variant="outline"
        icon={isTyping ? 'qrcode-scan' : 'keyboard-outline'}
        label={t(isTyping ? 'scanner.scan' : 'scanner.type')}
        onPress={() => setIsTyping(!isTyping)}
      />
      {canSkip && <Button grow variant="outline" label={t('scanner.skip')} onPress={pass} />}
    </Row>
  );

  if (isTyping) {
    return (
      <Screen title={title} footer={<Button label={submitLabel} onPress={() => check(typed)} />}>
        <PageTitle title={t('scanner.code')} />
        <Input
          label={t('scanner.code')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => check(typed)}
          autoFocus
          autoCapitalize="characters"
        />
        {problemNotice}
        {otherWays}
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={otherWays}>
      <PageTitle title={t('scanner.scan')} lead={lead} />
      {problemNotice}
      <ScanWindow onScan={check} />
    </Screen>
  );
}
