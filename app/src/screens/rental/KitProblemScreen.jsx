import { isEssential, KIT_ITEMS, reportFields } from '@paddlehatch/rules';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { PhotoField, photoInput } from '../../components/report/PhotoField';
import { ReportTextField } from '../../components/report/ReportTextField';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { FieldError } from '../../components/ui/FieldError';
import { FormScreen } from '../../components/ui/FormScreen';
import { Row } from '../../components/ui/Row';
import { Typography } from '../../components/ui/Typography';
import { useReportForm } from '../../hooks/useReportForm';
import { useBooking } from '../../queries/bookings';
import { space } from '../../theme';
import { joinWithDots } from '../../utils/texts';

const CONDITIONS = ['missing', 'damaged'];

const itemsThatAre = (condition, conditions) =>
  KIT_ITEMS.filter((item) => conditions[item] === condition);
const needsSafetyAnswer = (conditions) => itemsThatAre('damaged', conditions).some(isEssential);

function schemaFor({ isCorrection }) {
  const fields = {
    conditions: z.record(z.enum(KIT_ITEMS), z.enum(CONDITIONS).nullable()),
    safeToUse: z.boolean().nullable(),
    text: reportFields.text,
    photo: photoInput,
  };
  return z
    .object(fields)
    .refine(({ conditions }) => isCorrection || Object.values(conditions).some(Boolean), {
      path: ['conditions'],
      error: 'items_not_chosen',
    })
    .refine(({ conditions, safeToUse }) => safeToUse !== null || !needsSafetyAnswer(conditions), {
      path: ['safeToUse'],
      error: 'safety_not_answered',
    });
}

function valuesOf({ items = [], missing = [], safeToUse = null, text = '' } = {}) {
  const conditions = Object.fromEntries(KIT_ITEMS.map((item) => [item, null]));
  for (const item of items) conditions[item] = missing.includes(item) ? 'missing' : 'damaged';
  return { conditions, safeToUse, text, photo: null };
}

function toReport({ conditions, safeToUse, text }) {
  const missing = itemsThatAre('missing', conditions);
  return {
    category: missing.length > 0 ? 'missing_item' : 'damage',
    items: KIT_ITEMS.filter((item) => conditions[item]),
    missing,
    safeToUse: needsSafetyAnswer(conditions) ? safeToUse : null,
    text,
  };
}

/** A rental has one report on its kit. Coming here again corrects it. */
export function KitProblemScreen({ route }) {
  const { bookingId } = route.params;
  const { t } = useTranslation();
  const { data: booking } = useBooking(bookingId);
  const earlier = booking.kitReports.at(-1);
  const report = useReportForm({
    name: `kit ${booking.lockerId}`,
    bookingId,
    reportId: earlier?.id,
    schema: schemaFor({ isCorrection: Boolean(earlier) }),
    defaultValues: valuesOf(earlier),
    toReport,
  });
  const { control } = report.form;
  const conditions = useWatch({ control, name: 'conditions' });

  return (
    <FormScreen title={t('kitProblem.question')} {...report}>
      <ConditionsField control={control} />
      {needsSafetyAnswer(conditions) && <SafetyField control={control} />}
      <Card>
        <ReportTextField control={control} />
        <PhotoField control={control} />
      </Card>
    </FormScreen>
  );
}

function ConditionsField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'conditions' });

  function toggle(item, condition) {
    field.onChange({ ...field.value, [item]: field.value[item] === condition ? null : condition });
  }

  return (
    <Card>
      <FieldError error={fieldState.error} />
      {KIT_ITEMS.map((item) => (
        <Row key={item} apart>
          <Typography variant="strong">{t(`kit.${item}.name`)}</Typography>
          <View style={styles.choices}>
            {CONDITIONS.map((condition) => (
              <Chip
                key={condition}
                aria-label={joinWithDots(t(`kit.${item}.name`), t(`kitProblem.${condition}`))}
                label={t(`kitProblem.${condition}`)}
                selected={field.value[item] === condition}
                onPress={() => toggle(item, condition)}
              />
            ))}
          </View>
        </Row>
      ))}
    </Card>
  );
}

function SafetyField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'safeToUse' });
  return (
    <Card title={t('kitProblem.isSafe')}>
      <Row>
        <Chip
          label={t('kitProblem.safe')}
          selected={field.value === true}
          onPress={() => field.onChange(true)}
        />
        <Chip
          label={t('kitProblem.unsafe')}
          selected={field.value === false}
          onPress={() => field.onChange(false)}
        />
      </Row>
      <FieldError error={fieldState.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, maxWidth: '100%' },
});
