import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useToast } from '../components/feedback/ToastContext';
import { useServices } from '../store/AppContext';

async function createOpenAction(fileService, files) {
  const [file] = files;
  const { detectFileKind } = await import('../formats/detectFileKind');
  const kind = files.length === 1 ? await detectFileKind(fileService, file) : 'other';

  if (kind === 'spot') return StackActions.push('ImportPreview', { file });
  if (kind === 'backup') return StackActions.push('RestoreBackup', { file });
  return StackActions.push('BulkImport', { files });
}

/** Opens files on the screen that their content calls for. `pickFiles` asks the user for them. */
export function useOpenFiles() {
  const services = useServices();
  const navigation = useNavigation();
  const toast = useToast();

  const openFiles = useCallback(
    async (files) => navigation.dispatch(await createOpenAction(services.files, files)),
    [navigation, services],
  );

  async function pickFiles({ multiple = true } = {}) {
    try {
      const files = await services.documents.pickFiles({ multiple });
      if (files.length > 0) await openFiles(files);
    } catch (error) {
      toast.showError(error);
    }
  }

  return { openFiles, pickFiles };
}
