import { LANGUAGE_NAMES } from '@tachomira/locales';
import { RemoteSection } from '../remote/remote-section';
import { CompaniesSection } from './companies-section';
import { CompanySection } from './company-section';
import { DeleteAccountSection } from './delete-account-section';
import { InvitesSection } from './invites-section';
import { LanguageSection } from './language-section';
import { MembersSection } from './members-section';
import { NotificationsSection } from './notifications-section';
import { ProfileSection } from './profile-section';
import { RulesSection } from './rules-section';

/**
 * The rows of Settings. `Content` is drawn inside a scrolling Screen that has the row's title.
 * `title` and `summary` are text keys, and `value` gives the current setting to show instead of a summary.
 * One that `hasList` loads it from the server, and so says by itself when it is offline.
 */
const SECTIONS = [
    {
        id: 'profile',
        group: 'account',
        icon: 'user',
        title: 'settings.profile.title',
        value: ({ user }) => user.email,
        Content: ProfileSection,
    },
    {
        id: 'notifications',
        group: 'account',
        icon: 'bell',
        title: 'settings.notifications.title',
        summary: 'settings.notifications.summary',
        Content: NotificationsSection,
    },
    {
        id: 'language',
        group: 'account',
        icon: 'languages',
        title: 'settings.language.title',
        value: ({ language }) => LANGUAGE_NAMES[language],
        Content: LanguageSection,
    },
    {
        id: 'companies',
        group: 'account',
        icon: 'arrow-left-right',
        title: 'settings.companies.title',
        summary: 'settings.companies.summary',
        Content: CompaniesSection,
    },
    {
        id: 'company',
        group: 'company',
        icon: 'building-2',
        title: 'settings.company.title',
        value: ({ company }) => company.name,
        Content: CompanySection,
    },
    {
        id: 'members',
        group: 'company',
        icon: 'users',
        title: 'settings.members.title',
        summary: 'settings.members.summary',
        managersOnly: true,
        hasList: true,
        Content: MembersSection,
    },
    {
        id: 'invites',
        group: 'company',
        icon: 'key-round',
        title: 'settings.invites.title',
        summary: 'settings.invites.summary',
        managersOnly: true,
        hasList: true,
        Content: InvitesSection,
    },
    {
        id: 'remote',
        group: 'company',
        icon: 'cloud-download',
        title: 'remote.title',
        summary: 'remote.summary',
        managersOnly: true,
        hasList: true,
        Content: RemoteSection,
    },
    {
        id: 'rules',
        group: 'company',
        icon: 'scale',
        title: 'settings.rules.title',
        summary: 'settings.rules.summary',
        managersOnly: true,
        Content: RulesSection,
    },
    {
        id: 'delete-account',
        group: 'leaving',
        icon: 'trash-2',
        tone: 'bad',
        title: 'settings.deleteAccount.title',
        Content: DeleteAccountSection,
    },
];

export const sectionsFor = ({ isManager }) =>
    SECTIONS.filter(({ managersOnly }) => isManager || !managersOnly);

/** An address may name a section that does not exist for this user. They get the first instead. */
export function findSection(membership, id) {
    const sections = sectionsFor(membership);
    return sections.find((section) => section.id === id) ?? sections[0];
}
