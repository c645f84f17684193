import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';

export function useAccountExport() {
  const { callFunction, exportFile } = useServices();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (result) return;
    callFunction('exportAccount').then(
      (data) => setResult({ data }),
      (error) => setResult({ error }),
    );
  }, [callFunction, result]);

  const share = useAction(() => exportFile.share(JSON.stringify(result.data, null, 2)), {
    errorMessages: { default: 'The file could not be saved on this phone.' },
  });

  return { data: result?.data, error: result?.error, share, retry: () => setResult(null) };
}
