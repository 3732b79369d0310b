import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { tripListQuery } from '#rules/schemas/trackingSchemas';
import { newTripSchema } from '#rules/schemas/tripSchemas';

const PAUSE_MS = 700;

// Metro runs a module when one of its exports is first read. These are slow, and would otherwise run during a tap.
const SLOW_MODULES = [() => tripListQuery, () => newTripSchema, () => useForm, () => zodResolver];

/** Runs them one at a time, once the first screen is up. */
export function useWarmUp() {
  useEffect(() => {
    const timers = SLOW_MODULES.map((run, index) => setTimeout(run, PAUSE_MS * (index + 1)));
    return () => timers.forEach(clearTimeout);
  }, []);
}
