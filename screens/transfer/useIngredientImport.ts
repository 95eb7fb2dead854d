import { useState } from 'react';
import type { ReportProgress } from '../../domain/progress';
import {
  importIngredients,
  type ImportSummary,
} from '../../domain/import/ingredients/importIngredients';
import {
  createImportRequest,
  previewImport,
  type ImportRequest,
  type PreviewRow,
} from '../../domain/import/ingredients/previewImport';
import { readIngredientSheet } from '../../domain/import/ingredients/sheet';
import {
  MAX_FILE_BYTES,
  TOO_LARGE_FILE_MESSAGE,
} from '../../domain/import/limits';
import { readIngredients } from '../../domain/ingredients/queries';
import { useAction } from '../../hooks/useAction';
import { useLazyQuery } from '../../hooks/useLazyQuery';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useDevice } from '../../hooks/useServices';

const FAILURE_MESSAGE = "Couldn't read that — try again";

export interface ImportPreview {
  /** The file's name, or "Pasted cells". */
  sourceName: string;
  request: ImportRequest;
  rows: PreviewRow[];
}

export interface IngredientImport {
  /** Null until a source has been read. */
  preview: ImportPreview | null;
  /** Why the last source could not be read. */
  refusal: string | null;
  /** Null while no work is running. */
  progress: number | null;
  pickFile: () => void;
  readPastedText: (text: string) => void;
  /** Resolves to the rows of the new preview. */
  updateRequest: (request: ImportRequest) => Promise<PreviewRow[]>;
  discardPreview: () => void;
  commitImport: () => void;
}

/** Holds the state of one import, from choosing its source to saving it. */
export function useIngredientImport(
  onImported: (summary: ImportSummary) => void,
): IngredientImport {
  const device = useDevice();
  const loadIngredients = useLazyQuery(readIngredients);
  const runImport = useAction(importIngredients);
  const { progress, runTask } = useProgressTask();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);

  async function showPreview(
    sourceName: string,
    request: ImportRequest,
    reportProgress: ReportProgress,
  ): Promise<PreviewRow[]> {
    const ingredients = (await loadIngredients()) ?? [];
    const rows = await previewImport(request, ingredients, reportProgress);
    setPreview({ sourceName, request, rows });
    return rows;
  }

  async function readSource(
    sourceName: string,
    source: Uint8Array | string,
    reportProgress: ReportProgress,
  ): Promise<void> {
    await reportProgress(0);
    const sheet = await readIngredientSheet(source);
    setRefusal(sheet.ok ? null : sheet.message);
    if (sheet.ok) {
      await showPreview(
        sourceName,
        createImportRequest(sheet.value),
        reportProgress,
      );
    }
  }

  return {
    preview,
    refusal,
    progress,
    pickFile: () =>
      runTask(FAILURE_MESSAGE, async reportProgress => {
        const file = await device.pickFile(MAX_FILE_BYTES);
        if (file.status === 'tooLarge') {
          setRefusal(TOO_LARGE_FILE_MESSAGE);
        } else if (file.status === 'picked') {
          await readSource(file.name, file.bytes, reportProgress);
        }
      }),
    readPastedText: text =>
      runTask(FAILURE_MESSAGE, reportProgress =>
        readSource('Pasted cells', text, reportProgress),
      ),
    async updateRequest(request) {
      let rows: PreviewRow[] = [];
      await runTask(FAILURE_MESSAGE, async reportProgress => {
        rows = await showPreview(
          preview?.sourceName ?? '',
          request,
          reportProgress,
        );
      });
      return rows;
    },
    discardPreview: () => setPreview(null),
    commitImport: () =>
      runTask(FAILURE_MESSAGE, async reportProgress => {
        const result =
          preview && (await runImport(preview.request, reportProgress));
        if (result?.ok) {
          onImported(result.value);
        }
      }),
  };
}
