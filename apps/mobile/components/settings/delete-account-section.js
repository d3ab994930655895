import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import {
    Button,
    Card,
    OptionList,
    SearchableList,
    Sheet,
    Text,
} from '../design-system';
import { DeleteAccountSheet } from './delete-account-sheet';
import { KeepingDuty } from './keeping-duty';

const WAY_ICONS = { handOver: 'users', erase: 'trash-2', leave: 'log-out' };

function HeirSheet({ membership, heir, onChoose, onClose }) {
    const { t } = useTranslation();
    const title = t('settings.deleteAccount.chooseHeir');

    function renderMembers(others) {
        return (
            <OptionList
                label={title}
                options={others.map(({ id, displayName, email }) => ({
                    value: id,
                    label: displayName,
                    description: email,
                }))}
                value={heir?.id}
                onChange={(chosen) =>
                    onChoose(others.find(({ id }) => id === chosen))
                }
            />
        );
    }

    return (
        <Sheet open title={title} onClose={onClose}>
            <SearchableList
                route={routes.listMembers}
                companyId={membership.companyId}
                isWanted={({ id }) => id !== membership.id}
                emptyText={t('settings.deleteAccount.noHeir')}
            >
                {renderMembers}
            </SearchableList>
        </Sheet>
    );
}

function WaysOut({ membership, plan, onChange }) {
    const { t } = useTranslation();
    const [isChoosing, setIsChoosing] = useState(false);
    const { company } = membership;
    const isErased = plan?.way === 'erase';

    function handOver(heir) {
        onChange({ company, way: 'handOver', heir });
        setIsChoosing(false);
    }

    return (
        <Card title={company.name} className={isErased ? '' : 'pb-0'}>
            <Text>{t('settings.deleteAccount.lastManager')}</Text>
            <OptionList
                label={company.name}
                options={Object.entries(WAY_ICONS).map(([way, icon]) => ({
                    value: way,
                    icon,
                    label: t(`settings.deleteAccount.${way}.title`),
                    description:
                        (way === plan?.way && plan.heir?.displayName) ||
                        t(`settings.deleteAccount.${way}.summary`),
                }))}
                value={plan?.way}
                onChange={(way) =>
                    way === 'handOver'
                        ? setIsChoosing(true)
                        : onChange({ company, way })
                }
            />
            {isErased && <KeepingDuty company={company} />}
            {isChoosing && (
                <HeirSheet
                    membership={membership}
                    heir={plan?.heir}
                    onChoose={handOver}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </Card>
    );
}

export function DeleteAccountSection() {
    const { t } = useTranslation();
    const managedAlone = useMembership().memberships.filter(
        ({ soleManager }) => soleManager,
    );
    const [chosen, setChosen] = useState({});
    const [isAsking, setIsAsking] = useState(false);
    const plans = managedAlone.map(({ id }) => chosen[id]).filter(Boolean);

    return (
        <>
            <Card>
                <Text>{t('settings.deleteAccount.message')}</Text>
            </Card>
            {managedAlone.map((membership) => (
                <WaysOut
                    key={membership.id}
                    membership={membership}
                    plan={chosen[membership.id]}
                    onChange={(plan) =>
                        setChosen({ ...chosen, [membership.id]: plan })
                    }
                />
            ))}
            <Button
                variant="destructive"
                icon="trash-2"
                className="wide:self-start"
                disabled={plans.length < managedAlone.length}
                onPress={() => setIsAsking(true)}
            >
                {t('settings.deleteAccount.submit')}
            </Button>
            {isAsking && (
                <DeleteAccountSheet
                    plans={plans}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </>
    );
}
