import { useQuery } from '@tanstack/react-query';
import { localCopyOf, thumbnailOf } from '../services/files/fileTransfer';
import { client } from './client';

// Each gives a TanStack query of `{ uri, mime }`. One that failed is tried again at the next sync.

function useLocalFile(kind, load, key) {
  return useQuery({ queryKey: [kind, key], queryFn: () => load(client.workspace, key), staleTime: Infinity });
}

export const useStoredFile = (key) => useLocalFile('file', localCopyOf, key);
export const useThumbnail = (key) => useLocalFile('thumbnail', thumbnailOf, key);
