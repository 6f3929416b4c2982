import { z } from 'zod';
import { idSchema } from '../core';
import { photoIdsSchema } from '../photos';
import { MAX_CHECKLIST_ITEM_COUNT, type ChecklistItem } from './sites';

export const MAX_CHECKLIST_ANSWER_LENGTH = 1000;

export const checklistAnswersSchema = z
  .record(idSchema, z.union([z.boolean(), z.string().trim().max(MAX_CHECKLIST_ANSWER_LENGTH), photoIdsSchema]))
  .refine(
    (answers) => Object.keys(answers).length <= MAX_CHECKLIST_ITEM_COUNT,
    `Expected at most ${MAX_CHECKLIST_ITEM_COUNT} answers.`,
  );

/** By the item's type: yes or no, a text, or photo ids. */
export type ChecklistAnswer = boolean | string | string[];
/** By item id. */
export type ChecklistAnswers = Record<string, ChecklistAnswer>;

/** `false` is an answer; blank text and an empty list of photos are not. */
export function isItemAnswered(item: ChecklistItem, answer: ChecklistAnswer | undefined): boolean {
  switch (item.type) {
    case 'bool':
      return typeof answer === 'boolean';
    case 'text':
      return typeof answer === 'string' && answer.trim() !== '' && answer.length <= MAX_CHECKLIST_ANSWER_LENGTH;
    case 'photo':
      return Array.isArray(answer) && answer.length > 0;
  }
}

export function listUnansweredItems(items: ChecklistItem[], answers: ChecklistAnswers): ChecklistItem[] {
  return items.filter((item) => !isItemAnswered(item, answers[item.id]));
}

/** Omits the answers to items that have been removed from the template. */
export function selectItemAnswers(items: ChecklistItem[], answers: ChecklistAnswers): ChecklistAnswers {
  return Object.fromEntries(Object.entries(answers).filter(([itemId]) => items.some(({ id }) => id === itemId)));
}

export function listAnswerPhotoIds(answers: ChecklistAnswers): string[] {
  return Object.values(answers).flatMap((answer) => (Array.isArray(answer) ? answer : []));
}
