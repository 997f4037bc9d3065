import { useStore } from '../hooks/useStore';
import { openQuestion } from '../services/questions';
import { Dialog } from './Dialog';

/** Shows whatever `askUser` is asking. */
export function QuestionDialog() {
  const question = useStore(openQuestion);
  if (!question) return null;
  const { answer, ...wording } = question;
  return (
    <Dialog
      visible
      danger
      {...wording}
      onConfirm={() => answer(true)}
      onCancel={() => answer(false)}
    />
  );
}
