import { addDays, addMonths, type LocalDate } from '@core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getFirstDate, type Snapshot } from '@/services/account/snapshot';
import { fetchArchivedTallies, mergeArchivedTallies } from '@/stores/account/serverActions';

import { useAccount, useAccountData, useView } from './useAccount';

interface MonthTallies {
  /** Undefined until an archived month has loaded. May include dates of other months. */
  tallies: Snapshot['tallies'] | undefined;
  hasFailed: boolean;
  retryLoading: () => void;
}

/** Reads from the server only for a month that reaches back past the tallies on the phone. */
export function useMonthTallies(monthStart: LocalDate): MonthTallies {
  const account = useAccount();
  const view = useView();
  const state = useAccountData((data) => data.state);
  const isArchived =
    monthStart < view.talliesStartDate && getFirstDate(view) < view.talliesStartDate;
  const { data, isError, refetch } = useQuery({
    queryKey: ['tallies', monthStart],
    queryFn: () =>
      fetchArchivedTallies(account, {
        start: monthStart,
        end: addDays(addMonths(monthStart, 1), -1),
      }),
    enabled: isArchived,
    staleTime: Infinity,
  });
  const mergedTallies = useMemo(() => data && mergeArchivedTallies(state, data), [data, state]);
  return {
    tallies: isArchived ? mergedTallies : view.tallies,
    hasFailed: isError,
    retryLoading: () => void refetch(),
  };
}
