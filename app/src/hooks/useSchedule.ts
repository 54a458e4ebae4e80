import { appointmentSchema, type Appointment, type Slot } from '@metabolic/core/schemas/coaching';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';
import { z } from 'zod';
import { showNotice } from '@/components/Notice';
import { useWorkspace } from '@/contexts/Workspace.context';
import { deviceValue } from '@/lib/store/deviceValue';
import { failureCode, type Api, type ApiFailure } from '@/services/api';
import { coachingKeys, fetchAppointments, fetchOpenSlots } from '@/services/coaching';

const lastAppointments = deviceValue('appointments', z.array(appointmentSchema));

/** A member's device keeps the last answer, so that the time of a session can be looked up offline. */
export function useAppointments(): UseQueryResult<Appointment[]> {
  const { api, store, account } = useWorkspace();
  const query = useQuery({
    queryKey: coachingKeys.appointments,
    queryFn: () => fetchAppointments(api),
    initialData: () => lastAppointments.read(store.logbook),
    initialDataUpdatedAt: 0,
  });
  const { data } = query;
  useEffect(() => {
    // The server has them, so a failure loses nothing.
    if (data && account.role === 'member') store.save([lastAppointments.change(data)]).catch(() => {});
  }, [data, store, account.role]);
  return query;
}

export function useOpenSlots(): UseQueryResult<Slot[]> {
  const { api } = useWorkspace();
  return useQuery({ queryKey: coachingKeys.slots, queryFn: () => fetchOpenSlots(api) });
}

interface Wording {
  done: string;
  refusals?: Partial<Record<ApiFailure['code'], string>>;
  /** Shows a failure in place of the toast. */
  onProblem?: (problem: string) => void;
}

/** Sends a change to slots or appointments, says how it went, and resolves to whether it worked. */
export function useScheduleChange(): (
  request: (api: Api) => Promise<unknown>,
  wording: Wording,
) => Promise<boolean> {
  const { api, queryClient } = useWorkspace();
  return async (request, { done, refusals, onProblem }) => {
    try {
      await request(api);
      showNotice(done);
      return true;
    } catch (error) {
      const problem = refusals?.[failureCode(error) ?? 'internal'] ?? t('appointments.failed');
      if (onProblem) onProblem(problem);
      else showNotice(problem, { failure: true });
      return false;
    } finally {
      // Also after a failure: the lists were out of date, or the change went through and its answer was lost.
      for (const queryKey of [coachingKeys.appointments, coachingKeys.slots]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    }
  };
}
