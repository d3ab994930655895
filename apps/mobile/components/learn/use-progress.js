import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useMembership } from '../../lib/session';

/** Finished lessons by user, since drivers often share the lorry's phone. */
const useFinished = create(
    persist(() => ({}), {
        name: 'learn/finished',
        storage: createJSONStorage(() => AsyncStorage),
    }),
);

/** The ids of the lessons whose questions the user has answered. */
export function useProgress() {
    const userId = useMembership().user?.id;
    const finished = useFinished((byUser) => byUser[userId]) ?? [];
    const finish = (lessonId) =>
        useFinished.setState({
            [userId]: [...new Set([...finished, lessonId])],
        });

    return { finished, finish };
}
