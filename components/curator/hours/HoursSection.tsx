import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '@/components/curator/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { CampgroundFormValues } from '@/lib/curator/editor/campgroundForm';
import { DEFAULT_HOURS_RULE, formatRuleDays, formatRuleTimes, type HoursRule } from '@/lib/curator/hours/hoursRules';
import { useClockFormat } from '@/lib/hours/useClockFormat';
import { DaysField, SeasonField, TimesField } from './HoursRuleFields';

/** `savedTimeZone` is the zone that the server uses now. */
export function HoursSection({ savedTimeZone }: { savedTimeZone?: string | null }) {
  const clockFormat = useClockFormat();
  const { field, fieldState } = useController<CampgroundFormValues, 'hours'>({ name: 'hours' });
  const rules = field.value;
  // Kept after the sheet closes, so that its content does not change while it slides away.
  const [draft, setDraft] = useState({ index: 0, isNew: true, rule: DEFAULT_HOURS_RULE });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(index: number) {
    setDraft({ index, isNew: index === rules.length, rule: rules[index] ?? DEFAULT_HOURS_RULE });
    setIsSheetOpen(true);
  }

  function replaceDraftedRule(replacements: HoursRule[]) {
    field.onChange([...rules.slice(0, draft.index), ...replacements, ...rules.slice(draft.index + 1)]);
    setIsSheetOpen(false);
  }

  const fieldProps = {
    rule: draft.rule,
    onChange: (changes: Partial<HoursRule>) => setDraft({ ...draft, rule: { ...draft.rule, ...changes } }),
  };
  return (
    <Section title="Hours">
      <Card layout="rows">
        {rules.map((rule, index) => (
          <ListRow
            key={index}
            title={formatRuleDays(rule.days)}
            titleVariant="headline"
            subtitle={formatRuleTimes(rule, clockFormat)}
            leading={<IconTile icon="time-outline" />}
            trailing={<Chevron />}
            onPress={() => openSheet(index)}
          />
        ))}
        <ListRow
          title="Add hours"
          titleVariant="headline"
          titleColor="accent"
          subtitle={rules.length > 0 ? 'For other days or another season' : 'When the office or gate is open'}
          leading={<IconTile icon="add" tone="accent" />}
          onPress={() => openSheet(rules.length)}
        />
      </Card>
      {fieldState.error?.message && <Notice tone="error" message={fieldState.error.message} />}
      <FormTextField
        name="timeZoneOverride"
        label="Time zone"
        placeholder={savedTimeZone ?? 'Automatic'}
        hint="Set from the location. To override it, enter a name like America/Denver."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={draft.isNew ? 'Add hours' : 'Edit hours'}
      >
        <DaysField {...fieldProps} />
        <TimesField {...fieldProps} />
        <SeasonField {...fieldProps} />
        <Button label="Done" disabled={draft.rule.days.length === 0} onPress={() => replaceDraftedRule([draft.rule])} />
        {!draft.isNew && (
          <Button label="Remove these hours" variant="destructive" onPress={() => replaceDraftedRule([])} />
        )}
      </Sheet>
    </Section>
  );
}
