import { lockerCodeRefusal, refusalText } from '@paddlehatch/rules';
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

/** Calls `onPass` once, with the right code or, if it is skipped, with nothing. */
export function ScannerView({ title, locker, canSkip, onPass }) {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(null);
  // The camera reports the same code many times, faster than the screen can change.
  const hasPassed = useRef(false);
  useAnnouncement(problem);

  function pass(code) {
    if (hasPassed.current) return;
    hasPassed.current = true;
    onPass(code);
  }

  function check(code) {
    const refusal = lockerCodeRefusal(locker, code);
    if (refusal) setProblem(refusalText(t, refusal));
    else pass(code);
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
      <Screen
        title={title}
        footer={<Button label={t('scanner.useCode')} onPress={() => check(typed)} />}>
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
      <PageTitle
        title={t('scanner.scan')}
        lead={canSkip ? t('scanner.lead', { locker: locker.name }) : t('refusals.code_needed')}
      />
      {problemNotice}
      <ScanWindow onScan={check} />
    </Screen>
  );
}
