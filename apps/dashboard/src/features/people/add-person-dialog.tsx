import { useState } from 'react';
import type { Answer } from '../../data/client.ts';
import { useCoop } from '../../data/coop.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { useInvitationLanguage } from './language-select.tsx';
import { LinkDialog } from './link-dialog.tsx';
import { PersonFields, toBody, toValues } from './person-fields.tsx';

export function AddPersonDialog({ onClose }: { onClose: () => void }) {
  const { sends_mail } = useCoop();
  const [added, setAdded] = useState<Answer<'createPerson'>>();
  const { language, select } = useInvitationLanguage();
  const form = useEndpointForm('createPerson', {
    initial: toValues(),
    toBody: (values) => ({ ...toBody(values), language }),
    onSaved: setAdded,
  });
  if (added?.invitation)
    return <LinkDialog person={added} link={added.invitation} offerPage onClose={onClose} />;
  return (
    <FormDialog form={form} title="New person" action="Add and invite" onClose={onClose}>
      <PersonFields form={form} />
      {sends_mail && select}
    </FormDialog>
  );
}
