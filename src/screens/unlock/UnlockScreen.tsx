import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Decor } from '../../components/Icon';
import { Notice, type NoticeKind } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { takeWaitingAction } from '../../hooks/useWhenUnlocked';
import { goBack, type ScreenProps } from '../../navigation/routes';
import { billing } from '../../services/billing';
import { buy, isBusy, messageDismissed, restore, type PurchaseStatus } from '../../stores/unlock';
import * as text from '../../text';
import { flex } from '../../theme';
import type { DecorName } from '../../theme/decor';
import { TestControls } from './TestControls';

const INCLUDED: [DecorName, string, string][] = [
  ['map', text.unlock.states, text.unlock.statesDetail],
  ['redCar', text.home.duel, text.unlock.duelDetail],
  ['collision', text.home.live, text.unlock.hostDetail],
];

const NOTICES: Partial<Record<PurchaseStatus, NoticeKind>> = {
  success: 'success',
  failure: 'error',
  restoreFailed: 'error',
  unavailable: 'warning',
};

/** The offer itself. It also stands in for any screen that is locked. */
export function UnlockOffer(): ReactNode {
  const dispatch = useAppDispatch();
  const purchase = useAppSelector(({ unlock }) => unlock.status);
  const status = billing.kind === 'none' ? 'unavailable' : purchase;
  const blocked = isBusy(status) || billing.kind === 'none';
  useEffect(() => () => void dispatch(messageDismissed()), [dispatch]);

  const footer = (
    <>
      {status !== 'idle' && <Notice kind={NOTICES[status]} message={text.unlock.statuses[status]} />}
      <Button
        testID="unlock-buy"
        label={text.unlock.buy(billing.price)}
        busy={isBusy(status)}
        disabled={blocked}
        onPress={() => dispatch(buy())}
      />
      <Button
        testID="unlock-restore"
        kind="quiet"
        label={text.unlock.restore}
        disabled={blocked}
        onPress={() => dispatch(restore())}
      />
    </>
  );
  return (
    <Screen title={text.unlock.title} footer={footer} footerScrollsWithLargeText>
      <View style={flex.tight}>
        <Text variant="title">{text.unlock.heading}</Text>
        <Text tone="secondary">{text.unlock.terms}</Text>
      </View>
      {INCLUDED.map(([decor, title, detail]) => (
        <View key={decor} style={flex.row}>
          <Decor name={decor} />
          <View style={flex.grow}>
            <Text variant="strong">{title}</Text>
            <Text variant="detail">{detail}</Text>
          </View>
        </View>
      ))}
      {billing.kind === 'test' && <TestControls pending={status === 'pending'} />}
    </Screen>
  );
}

/** After a purchase, goes back and does whatever was tapped. */
export function UnlockScreen({ navigation }: ScreenProps<'Unlock'>): ReactNode {
  const unlocked = useAppSelector(({ unlock }) => unlock.entitlement.unlocked);
  useEffect(() => {
    if (!unlocked) return () => void setTimeout(takeWaitingAction);
    const action = takeWaitingAction();
    goBack(navigation);
    action?.();
  }, [unlocked, navigation]);
  return <UnlockOffer />;
}
