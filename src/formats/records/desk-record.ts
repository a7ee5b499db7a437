import * as v from 'valibot';
import type { Recipe } from '../../pattern/recipe';
import type { Template } from '../../pattern/template';
import { recipe, recordId, timestamp } from './fields';
import { recordFormat } from './record';
import { templateSchema, templateToJson } from './template-record';

/** What lay open when the app was last used. */
export interface Desk {
  savedAt: string;
  workspace: { pictureId: string; pictureName: string; recipe: Recipe } | null;
  unsavedTemplate: Template | null;
  savedTemplateId: string | null;
}

export const deskRecord = recordFormat<Desk>(
  'desk',
  1,
  v.object({
    savedAt: timestamp,
    workspace: v.nullable(v.object({ pictureId: recordId, pictureName: v.string(), recipe })),
    unsavedTemplate: v.nullable(templateSchema),
    savedTemplateId: v.nullable(recordId),
  }),
  (desk) => ({ ...desk, unsavedTemplate: desk.unsavedTemplate && templateToJson(desk.unsavedTemplate) }),
);
