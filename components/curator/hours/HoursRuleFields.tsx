import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DEFAULT_HOURS_RULE, toggleDay, WEEKDAYS, type HoursRule } from '@/lib/curator/hours/hoursRules';
import { listDateUnits, listTimeUnits, SEASON_PRESETS } from '@/lib/curator/hours/pickerOptions';
import { formatDayName, formatMonthDay, formatTime } from '@/lib/hours/formatHours';
import { useClockFormat } from '@/lib/hours/useClockFormat';
import { OptionGrid } from './OptionGrid';
import { RangePicker } from './RangePicker';

interface RuleFieldProps {
  rule: HoursRule;
  onChange: (changes: Partial<HoursRule>) => void;
}

const ALL_DAY = { opens: '00:00', closes: '00:00' };

export function DaysField({ rule: { days }, onChange }: RuleFieldProps) {
  const options = WEEKDAYS.map((day) => ({
    label: formatDayName(day, 'short'),
    accessibilityLabel: formatDayName(day),
    value: day,
    isSelected: days.includes(day),
  }));
  return (
    <Field label="Days" error={days.length === 0 ? 'Choose at least one day.' : undefined}>
      <OptionGrid
        label="Days"
        options={options}
        columnCount={WEEKDAYS.length}
        isMultiple
        onSelect={(day) => onChange({ days: toggleDay(days, day) })}
      />
    </Field>
  );
}

export function TimesField({ rule, onChange }: RuleFieldProps) {
  const clockFormat = useClockFormat();
  const { opens, closes } = DEFAULT_HOURS_RULE;
  const isAllDay = rule.opens === ALL_DAY.opens && rule.closes === ALL_DAY.closes;
  const buildBoundary = (label: string, name: 'opens' | 'closes') => ({
    label,
    formattedValue: formatTime(rule[name], clockFormat),
    units: listTimeUnits(rule[name], clockFormat),
    onChange: (time: string) => onChange({ [name]: time }),
  });
  return (
    <Field label="Hours" hint={!isAllDay && rule.closes <= rule.opens ? 'Closes the next day.' : undefined}>
      {!isAllDay && <RangePicker boundaries={[buildBoundary('Opens', 'opens'), buildBoundary('Closes', 'closes')]} />}
      <SwitchRow
        label="Open 24 hours"
        value={isAllDay}
        onChange={(isOn) => onChange(isOn ? ALL_DAY : { opens, closes })}
      />
    </Field>
  );
}

export function SeasonField({ rule: { seasonStart, seasonEnd }, onChange }: RuleFieldProps) {
  const buildBoundary = (label: string, name: 'seasonStart' | 'seasonEnd', monthDay: string) => ({
    label,
    formattedValue: formatMonthDay(monthDay),
    units: listDateUnits(monthDay, name),
    onChange: (value: string) => onChange({ [name]: value }),
  });
  return (
    <Field label="Season" hint={seasonStart ? undefined : 'For other dates, pick the closest season and adjust it.'}>
      <Row wrap role="radiogroup" aria-label="Season">
        {SEASON_PRESETS.map(({ label, ...season }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={season.seasonStart === seasonStart && season.seasonEnd === seasonEnd}
            onPress={() => onChange(season)}
          />
        ))}
      </Row>
      {seasonStart && seasonEnd && (
        <RangePicker
          boundaries={[
            buildBoundary('First day', 'seasonStart', seasonStart),
            buildBoundary('Last day', 'seasonEnd', seasonEnd),
          ]}
        />
      )}
    </Field>
  );
}
