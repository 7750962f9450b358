import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { CampgroundHeading } from '@/components/campground/CampgroundHeading';
import { Card } from '@/components/ui/Card';
import { CountedTextField } from '@/components/ui/CountedTextField';
import { Field } from '@/components/ui/Field';
import { FormFooter } from '@/components/ui/FormFooter';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { getSubmitErrorMessage } from '@/lib/api/getSubmitErrorMessage';
import type { Campground } from '@/lib/catalog/types';
import { CAMPGROUND_REPORT_REASONS, REPORT_REASON_LABELS } from '@/lib/reports/reasons';
import { MAX_REPORT_LENGTH, reportFormSchema } from '@/lib/reports/reportForm';
import { useReportCampground } from '@/lib/reports/sendReports';

export function ReportForm({ campground }: { campground: Campground }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { message: '' },
  });
  const { field: reason } = useController({ control, name: 'reason', rules: { deps: 'message' } });
  const {
    field: { ref: messageRef, ...message },
  } = useController({ control, name: 'message' });
  const { mutate: sendReport, status, error } = useReportCampground(campground.id);

  return (
    <>
      <ScreenScrollView>
        <CampgroundHeading campground={campground} />
        <Field label="What’s wrong?" error={formState.errors.reason?.message}>
          <Card layout="rows">
            {CAMPGROUND_REPORT_REASONS.map((option) => (
              <ListRow
                key={option}
                title={REPORT_REASON_LABELS[option]}
                leading={<SelectionMark type="radio" isChecked={option === reason.value} />}
                selection={{ role: 'radio', isChecked: option === reason.value }}
                onPress={() => reason.onChange(option)}
              />
            ))}
          </Card>
        </Field>
        <CountedTextField
          ref={messageRef}
          label={reason.value === 'other' ? 'Details' : 'Details (optional)'}
          placeholder="What did you find, and when? Only curators see this."
          characterLimit={MAX_REPORT_LENGTH}
          value={message.value}
          onChangeText={message.onChange}
          error={formState.errors.message?.message}
        />
      </ScreenScrollView>
      <FormFooter
        submitLabel="Send report"
        onSubmit={handleSubmit((values) => sendReport(values))}
        status={status}
        errorMessage={getSubmitErrorMessage(error, formState.errors)}
        hasChanges={message.value.trim() !== ''}
      />
    </>
  );
}
