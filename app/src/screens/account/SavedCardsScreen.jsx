import { cardText } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/ui/Card';
import { CardList } from '../../components/ui/CardList';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListItem } from '../../components/ui/ListItem';
import { RoundButton } from '../../components/ui/RoundButton';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { StatusView } from '../../components/ui/StatusView';
import { useRemoveCard, useSavedCards } from '../../queries/payments';

export function SavedCardsScreen() {
  const { t } = useTranslation();
  const query = useSavedCards();
  return (
    <ScreenLayout title={t('savedCards.title')}>
      <CardList
        query={query}
        empty={
          <StatusView
            icon="wallet-outline"
            title={t('savedCards.empty')}
            body={t('savedCards.emptyDetail')}
          />
        }
        cardShape={{ count: 1, hasIcons: true }}
        renderCard={(card) => <SavedCard key={card.id} card={card} />}
      />
    </ScreenLayout>
  );
}

function SavedCard({ card }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const closeSheet = () => setIsAsking(false);
  const remove = useRemoveCard(card.id, { onSuccess: closeSheet });
  const expiry = `${String(card.expMonth).padStart(2, '0')}/${card.expYear}`;

  return (
    <Card>
      <ListItem
        icon="credit-card-outline"
        title={cardText(card)}
        detail={t('savedCards.expires', { expiry })}
        action={
          <RoundButton
            icon="trash-can-outline"
            label={t('savedCards.removeNamed', { card: cardText(card) })}
            onPress={() => setIsAsking(true)}
          />
        }
      />
      {isAsking && (
        <ConfirmSheet
          title={cardText(card)}
          body={t('savedCards.removeDetail')}
          label={t('savedCards.remove')}
          variant="danger"
          action={remove}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
