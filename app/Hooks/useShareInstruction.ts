import { showToast } from '@Components/Toast';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useServices } from '@Contexts/RuntimeContext';
import type { Instruction } from '@Types/records';
import { useTranslation } from 'react-i18next';

type InstructionText = Pick<Instruction, 'fromName' | 'toName' | 'subject' | 'body'>;

/** Returns a function that passes an instruction of the route's project to another app, as text. */
export function useShareInstruction(): (instruction: InstructionText) => Promise<void> {
  const { t } = useTranslation();
  const { shareText, reportError } = useServices();
  const project = useRouteProject();

  return async ({ fromName, toName, subject, body }) => {
    const lines = [
      `${t('instructions.title')} · ${project.name}`,
      t('instructions.parties', { from: fromName, to: toName }),
      '',
      subject,
      body,
    ];
    try {
      const outcome = await shareText(lines.join('\n').trimEnd());
      if (outcome === 'copied') showToast({ message: t('instructions.share.copied') });
    } catch (error) {
      reportError(error);
      showToast({ message: t('instructions.share.failed'), isError: true });
    }
  };
}
