import { useQuery } from '@tanstack/react-query';
import { loadGazetteer } from '#rules/places/loadGazetteer';

/** The place table, or undefined while it loads. A browser that could not fetch it tries again on reconnecting. */
export const useGazetteer = () =>
  useQuery({ queryKey: ['gazetteer'], queryFn: loadGazetteer, staleTime: Infinity }).data;
