import { useQuery } from '@tanstack/react-query';
import type { Child } from '@/domain/saves';
import { failureOf, type Failure } from '@/lib/http';
import { createClass, fetchMembers, joinClass } from '@/store/accountClasses';
import { useAction, type Action } from './useAccount';

/** The server knows the class no more, or not the child in it under this account. */
export const isOutOfClass = (failure?: Failure): boolean =>
  failure === 'notYours' || failure === 'codeNotFound';

export const useClassCreation = (): Action<void, string> => useAction(createClass);

export const useClassJoin = (child: Child): Action<string> =>
  useAction((code) => joinClass(child, code));

/** Whether the server has said that the child is not in the class that the device remembers. */
export function useLostMembership(childId: string, classCode: string): boolean {
  const { error } = useQuery({
    queryKey: ['members', childId, classCode],
    queryFn: () => fetchMembers(childId, classCode),
    gcTime: 0,
  });
  return !!error && isOutOfClass(failureOf(error));
}
