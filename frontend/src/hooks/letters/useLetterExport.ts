import { useState } from 'react';

import type { Letter } from '../../domain/letters/letter';
import { renderLetterHtml } from '../../domain/letters/renderLetterHtml';
import { useServices } from '../useServices';

type ExportStatus = 'idle' | 'busy' | 'exported' | 'failed';

export const useLetterExport = (letter: Letter, fileName: string) => {
  const { documents } = useServices();
  const [status, setStatus] = useState<ExportStatus>('idle');

  const exportLetter = async (): Promise<void> => {
    setStatus('busy');
    try {
      await documents.shareHtmlAsPdf(renderLetterHtml(letter), fileName);
      setStatus('exported');
    } catch {
      setStatus('failed');
    }
  };

  return { status, exportLetter };
};
