import { formatPhone, type Family, type SchoolClass } from '@school-family/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Card, Checkbox, Divider, QueryState, toast } from '@/components';
import { ClassFormScreen } from '@/features/classes/ClassFormScreen';
import { ClassGate } from '@/features/classes/ClassGate';
import { useRoster } from '@/features/roster/queries';
import { familyLabel } from '@/features/roster/states';
import { t } from '@/i18n';
import { emptyDraft, newRow, toggled } from './draft/draft';
import { draftOf } from './draft/useDraft';

/** The new class will not know who declined, left or was removed here, so their numbers stay behind. */
function numbersToCarry({ members, invitations }: Family): string[] {
  const unanswered = invitations.filter(({ state }) => state === 'pending' || state === 'expired');
  return [...members, ...unanswered].flatMap(({ phone }) => phone ?? []);
}

function NextYear({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const roster = useRoster(schoolClass.id);
  const [staying, setStaying] = useState<string[]>([]);
  const families = roster.data?.families.filter(({ onRoster }) => onRoster) ?? [];
  const chosen = families.filter(({ id }) => !staying.includes(id));

  async function listChosenIn({ id }: SchoolClass): Promise<void> {
    const rows = chosen.map((family) => {
      const [first = '', ...others] = numbersToCarry(family);
      return newRow(family.listedName ?? family.name ?? '', [first, ...others]);
    });
    await draftOf(id)
      .save({ ...emptyDraft(), rows })
      .catch(() => toast.error(t('invite.nextYear.notCarried')));
    router.dismissTo('/');
    router.push(`/classes/${id}`);
    router.push(`/classes/${id}/invite`);
  }

  return (
    <ClassFormScreen
      title={t('invite.nextYear.title')}
      intro={t('invite.nextYear.intro', { name: schoolClass.name })}
      submitLabel={t('invite.nextYear.create', { count: chosen.length })}
      initial={{ institutionName: schoolClass.institutionName }}
      onSaved={listChosenIn}
    >
      <QueryState query={roster}>
        {() => (
          <Card>
            <Checkbox
              label={t('invite.nextYear.all')}
              checked={staying.length === 0}
              onChange={(on) => setStaying(on ? [] : families.map(({ id }) => id))}
            />
            <Divider />
            {families.map((family) => (
              <Checkbox
                key={family.id}
                label={familyLabel(family)}
                hint={numbersToCarry(family).map(formatPhone).join(', ')}
                checked={chosen.includes(family)}
                onChange={(on) => setStaying(toggled(staying, family.id, !on))}
              />
            ))}
          </Card>
        )}
      </QueryState>
    </ClassFormScreen>
  );
}

/** Makes a new class, and puts the chosen children of this one in its unsent list. */
export function NextYearScreen({ classId }: { classId: string }): ReactElement {
  return (
    <ClassGate classId={classId} title={t('invite.nextYear.title')}>
      {(schoolClass) => <NextYear schoolClass={schoolClass} />}
    </ClassGate>
  );
}
