import type { Thunk } from '../root';
import { questionChanged, type Question } from './slice';

/** Resolves to the chosen id, or null on Cancel. */
export function askQuestion<Id extends string>(question: Question<Id>): Thunk<Promise<Id | null>> {
  return (dispatch, _, services) =>
    new Promise((resolve) => {
      services.resolveQuestion?.(null);
      services.resolveQuestion = (choice) => resolve(choice as Id | null);
      dispatch(questionChanged(question));
    });
}

export function answerQuestion(choice: string | null): Thunk {
  return (dispatch, _, services) => {
    dispatch(questionChanged(null));
    services.resolveQuestion?.(choice);
  };
}

function confirmAction(title: string, message: string, label: string): Thunk<Promise<boolean>> {
  return async (dispatch) =>
    (await dispatch(askQuestion({ title, message, choices: [{ id: label, label, tone: 'danger' }] }))) !==
    null;
}

export function confirmDeletion(name: string, message: string): Thunk<Promise<boolean>> {
  return confirmAction(`Delete ${name}?`, message, 'Delete');
}

export function confirmDiscard(): Thunk<Promise<boolean>> {
  return confirmAction('Discard what you typed?', 'It has not been saved.', 'Discard');
}
