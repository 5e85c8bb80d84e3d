import type { Person } from '@food-basket/api/staff';
import { useState } from 'react';
import { changesFrom } from '../../data/changes.ts';
import { confirm } from '../../ui/confirm.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { PersonFields, toBody, toValues } from './person-fields.tsx';
import { ROLE_NAMES } from './words.tsx';

export function EditPersonDialog({ person, onClose }: { person: Person; onClose: () => void }) {
  const [initial] = useState(() => toValues(person));
  const form = useEndpointForm('updatePerson', {
    initial,
    params: { id: person.id },
    toBody: (values) => changesFrom(toBody(initial), toBody(values)),
    confirm: async ({ role }) =>
      role === initial.role ||
      confirm({
        title: `Change the role to ${ROLE_NAMES[role].toLowerCase()}?`,
        body: 'They are signed out, and lose the notices and routines of their old role.',
        people: 1,
        action: 'Change role',
      }),
    done: 'Saved',
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={`Edit ${person.display_name}`} action="Save" onClose={onClose}>
      <PersonFields form={form} />
    </FormDialog>
  );
}
