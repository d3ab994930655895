import { needsReason, routes } from '@tachomira/contract';
import { View } from 'react-native';
import { errorMessage, useApiMutation } from '../../lib/api';
import {
    Badge,
    Button,
    Icon,
    ListRow,
    Text,
    joinLines,
    roomFor,
    toast,
} from '../design-system';
import { useWords } from './use-words';

const ICONS = {
    driving: 'truck',
    card: 'id-card',
    distance: 'gauge',
    missing_days: 'circle-dashed',
};

const sumOf = (moves, field) =>
    moves.reduce((sum, move) => sum + move[field], 0);

export function QuestionHeading({ group }) {
    const { t } = useWords();

    return (
        <Text className="bg-page/60 px-3.5 py-3" level={2} variant="eyebrow">
            {t(`vehicleAnalysis.kinds.${group}.group`)}
        </Text>
    );
}

export function YardMoves({ moves, isOpen, onPress }) {
    const { t, driven } = useWords();

    return (
        <ListRow
            aria-expanded={isOpen}
            chevron={false}
            leading={<Icon name={isOpen ? 'chevron-down' : 'chevron-right'} />}
            onPress={onPress}
            subtitle={driven({
                minutes: sumOf(moves, 'minutes'),
                km: sumOf(moves, 'km'),
            })}
            title={t('vehicleAnalysis.yardMoves', { count: moves.length })}
        />
    );
}

function AddDriver({ card }) {
    const { t, holder } = useWords();
    const name = holder(card);
    const create = useApiMutation(routes.createDriver, {
        onSuccess: () => toast(t('vehicleAnalysis.added', { name })),
        onError: (error) => toast(errorMessage(error, t), { tone: 'bad' }),
    });

    return (
        <Button
            aria-label={t('vehicleAnalysis.addDriverNamed', { name })}
            icon="user-plus"
            loading={create.isPending}
            onPress={() =>
                create.mutate({
                    body: { fullName: name, cardNumber: card.cardNumber },
                })
            }
            size="sm"
            variant="secondary"
        >
            {t('vehicleAnalysis.addDriver')}
        </Button>
    );
}

function State({ question }) {
    const { t } = useWords();
    const note = question.notes.at(-1);

    return (
        <>
            {question.out && <Badge>{t('analysis.flags.out')}</Badge>}
            {note && (
                <Badge icon="check" tone="ok">
                    {t(`vehicleAnalysis.reasons.${note.reason}`)}
                </Badge>
            )}
            {needsReason(question) && question.kind !== 'card' && (
                <Badge icon="triangle-alert" tone="bad">
                    {t('vehicleAnalysis.noReason')}
                </Badge>
            )}
        </>
    );
}

export function QuestionRow({ question, timeZone, onPress }) {
    const { format, driven, questionTitle } = useWords(timeZone);
    const { kind, start, end } = question;
    const isCard = kind === 'card';

    return (
        <View className="flex-row flex-wrap items-center justify-end">
            <View style={roomFor(180)}>
                <ListRow
                    icon={ICONS[kind]}
                    onPress={onPress}
                    subtitle={
                        isCard
                            ? joinLines(
                                  format.range(start, end - 1),
                                  driven(question),
                              )
                            : format.period(start, end)
                    }
                    title={questionTitle(question)}
                    trailing={<State question={question} />}
                />
            </View>
            {isCard && (
                <View className="px-3.5 py-2">
                    <AddDriver card={question} key={question.cardNumber} />
                </View>
            )}
        </View>
    );
}
