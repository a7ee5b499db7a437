import * as v from 'valibot';
import type { Recipe } from '../../pattern/recipe';
import type { Template } from '../../pattern/template';
import { recipe, recordId, timestamp } from './fields';
import { recordFormat } from './record';
import { templateSchema, templateToJson } from './template-record';

/** The open picture and template of one app instance, restored at start-up. */
export interface Session {
  savedAt: string;
  workspace: { pictureId: string; pictureName: string; recipe: Recipe } | null;
  unsavedTemplate: Template | null;
  savedTemplateId: string | null;
}

export const sessionRecord = recordFormat<Session>(
  'session',
  1,
  v.object({
    savedAt: timestamp,
    workspace: v.nullable(v.object({ pictureId: recordId, pictureName: v.string(), recipe })),
    unsavedTemplate: v.nullable(templateSchema),
    savedTemplateId: v.nullable(recordId),
  }),
  (session) => ({
    ...session,
    unsavedTemplate: session.unsavedTemplate && templateToJson(session.unsavedTemplate),
  }),
);
