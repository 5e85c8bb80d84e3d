import { Textarea } from '@mantine/core';
import { changesFrom } from '../../data/changes.ts';
import type { Answer } from '../../data/client.ts';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';

export function DetailsDialog({
  details,
  onClose,
}: {
  details: Answer<'getBillingSettings'>;
  onClose: () => void;
}) {
  const form = useEndpointForm('updateBillingSettings', {
    initial: details,
    toBody: (values) => changesFrom(details, values),
    done: 'Payment instructions saved',
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title="Payment instructions" action="Save" size={600} onClose={onClose}>
      <Textarea
        label="How to pay"
        description="Shown beside everyone’s balance in the app, and on new statements."
        placeholder="Please pay by the 15th, by bank transfer to…"
        rows={5}
        data-autofocus
        {...form.getInputProps('payment_instructions')}
      />
      <Textarea
        label="The co-op’s address and tax number"
        description="For the head of new statements."
        rows={3}
        {...form.getInputProps('coop_details')}
      />
    </FormDialog>
  );
}
