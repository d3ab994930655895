export default {
    continuous_driving: {
        title: 'Zbyt późna przerwa',
        short: 'Przerwa',
        you: 'Twój czas prowadzenia pojazdu bez pełnej przerwy wyniósł <b>{{measured}}</b>. Limit to {{limit}}.',
        driver: 'Czas prowadzenia pojazdu bez pełnej przerwy wyniósł <b>{{measured}}</b>. Limit to {{limit}}.',
    },
    daily_driving: {
        title: 'Za długi dzienny czas prowadzenia pojazdu',
        short: 'Jazda dzienna',
        you: 'Twój czas prowadzenia pojazdu między dwoma dziennymi okresami odpoczynku wyniósł <b>{{measured}}</b>. Tego dnia limit wynosił {{limit}}.',
        driver: 'Czas prowadzenia pojazdu między dwoma dziennymi okresami odpoczynku wyniósł <b>{{measured}}</b>. Tego dnia limit wynosił {{limit}}.',
    },
    weekly_driving: {
        title: 'Za długi tygodniowy czas prowadzenia pojazdu',
        short: 'Jazda tygodniowa',
        you: 'Twój czas prowadzenia pojazdu w jednym tygodniu wyniósł <b>{{measured}}</b>. Limit to {{limit}}.',
        driver: 'Czas prowadzenia pojazdu w jednym tygodniu wyniósł <b>{{measured}}</b>. Limit to {{limit}}.',
    },
    fortnightly_driving: {
        title: 'Za długi czas prowadzenia pojazdu w dwóch tygodniach',
        short: 'Jazda w 2 tyg.',
        you: 'Twój czas prowadzenia pojazdu w dwóch kolejnych tygodniach wyniósł <b>{{measured}}</b>. Limit to {{limit}}.',
        driver: 'Czas prowadzenia pojazdu w dwóch kolejnych tygodniach wyniósł <b>{{measured}}</b>. Limit to {{limit}}.',
    },
    daily_rest: {
        title: 'Za krótki dzienny okres odpoczynku',
        short: 'Odp. dzienny',
        you: 'Twój najdłuższy odpoczynek w ciągu 24 godzin trwał <b>{{measured}}</b>. Powinien trwać co najmniej {{limit}}.',
        driver: 'Najdłuższy odpoczynek kierowcy w ciągu 24 godzin trwał <b>{{measured}}</b>. Powinien trwać co najmniej {{limit}}.',
    },
    daily_rest_crew: {
        title: 'Za krótki dzienny okres odpoczynku w załodze',
        short: 'Odp. w załodze',
        you: 'Twój najdłuższy odpoczynek w ciągu 30 godzin trwał <b>{{measured}}</b>. Powinien trwać co najmniej {{limit}}.',
        driver: 'Najdłuższy odpoczynek kierowcy w ciągu 30 godzin trwał <b>{{measured}}</b>. Powinien trwać co najmniej {{limit}}.',
    },
    weekly_rest_late: {
        title: 'Zbyt późny tygodniowy okres odpoczynku',
        short: 'Późny odp. tyg.',
        you: 'Odstęp między Twoimi tygodniowymi okresami odpoczynku wyniósł <b>{{measured}}</b>. Limit to {{limit}}, czyli sześć dni.',
        driver: 'Odstęp między tygodniowymi okresami odpoczynku kierowcy wyniósł <b>{{measured}}</b>. Limit to {{limit}}, czyli sześć dni.',
    },
    weekly_rest_short: {
        title: 'Za krótki tygodniowy okres odpoczynku',
        short: 'Odp. tygodniowy',
        you: 'Twój tygodniowy okres odpoczynku trwał <b>{{measured}}</b>. Powinien trwać co najmniej {{limit}}.',
        driver: 'Tygodniowy okres odpoczynku kierowcy trwał <b>{{measured}}</b>. Powinien trwać co najmniej {{limit}}.',
    },
    weekly_rest_two_weeks: {
        title: 'Brakujący tygodniowy okres odpoczynku w dwóch tygodniach',
        short: 'Odp. w 2 tyg.',
        you: 'W tych dwóch tygodniach zabrakło Ci jeszcze jednego tygodniowego okresu odpoczynku trwającego {{limit}}. Najbardziej zbliżony trwał <b>{{measured}}</b>.',
        driver: 'W tych dwóch tygodniach kierowcy zabrakło jeszcze jednego tygodniowego okresu odpoczynku trwającego {{limit}}. Najbardziej zbliżony trwał <b>{{measured}}</b>.',
    },
    weekly_rest_compensation: {
        title: 'Skrócony odpoczynek tygodniowy bez rekompensaty',
        short: 'Rekompensata',
        you: 'Twój tygodniowy okres odpoczynku trwał <b>{{measured}}</b> zamiast {{limit}}, a brakującego czasu ({{difference}}) nie odebrano w terminie.',
        driver: 'Tygodniowy okres odpoczynku kierowcy trwał <b>{{measured}}</b> zamiast {{limit}}, a brakującego czasu ({{difference}}) nie odebrano w terminie.',
    },
    continuous_work: {
        title: 'Za długa praca bez przerwy',
        short: 'Praca ciągła',
        you: 'Twoja praca bez przerwy trwała <b>{{measured}}</b>. Limit to {{limit}}.',
        driver: 'Praca kierowcy bez przerwy trwała <b>{{measured}}</b>. Limit to {{limit}}.',
    },
    work_breaks: {
        title: 'Za krótkie przerwy w pracy',
        short: 'Przerwy w pracy',
        you: 'Twoje przerwy trwały łącznie <b>{{measured}}</b>. Tak długi dzień pracy wymaga {{limit}}.',
        driver: 'Przerwy kierowcy trwały łącznie <b>{{measured}}</b>. Tak długi dzień pracy wymaga {{limit}}.',
    },
    weekly_working_time: {
        title: 'Za długi tygodniowy czas pracy',
        short: 'Tydzień pracy',
        you: 'Twój czas pracy w jednym tygodniu, łącznie z jazdą, wyniósł <b>{{measured}}</b>. Limit to {{limit}}.',
        driver: 'Czas pracy kierowcy w jednym tygodniu, łącznie z jazdą, wyniósł <b>{{measured}}</b>. Limit to {{limit}}.',
    },
    night_work: {
        title: 'Za długa praca w porze nocnej',
        short: 'Praca nocna',
        you: 'Twój czas pracy w ciągu 24 godzin obejmujących pracę w porze nocnej wyniósł <b>{{measured}}</b>. Limit to {{limit}}.',
        driver: 'Czas pracy kierowcy w ciągu 24 godzin obejmujących pracę w porze nocnej wyniósł <b>{{measured}}</b>. Limit to {{limit}}.',
    },
    figures: '{{measured}} z {{limit}}',
    severity: {
        minor: 'Drobne',
        serious: 'Poważne',
        very_serious: 'Bardzo poważne',
    },
    euCategory: {
        MI: 'naruszenie mniejszej wagi',
        SI: 'poważne naruszenie',
        VSI: 'bardzo poważne naruszenie',
        MSI: 'najpoważniejsze naruszenie',
    },
    source: {
        regulation: 'Rozporządzenie 561/2006, art. {{article}}.',
        directive: 'Dyrektywa 2002/15, art. {{article}}.',
        category: 'Kategoria UE: {{category}}.',
    },
    periods: {
        driving_day: 'Dzień jazdy',
        working_day: 'Dzień pracy',
        duty: 'Na zmianie',
    },
    reasons: {
        available_not_break: 'Gotowość nie jest liczona jako przerwa',
        available_not_rest: 'Gotowość to nie odpoczynek',
        work_not_break: 'Praca to nie przerwa',
        out_of_scope: 'Jazda w trybie „OUT” liczy się jako praca',
        not_recorded: 'Nic nie zapisano',
        break_too_short: 'Poniżej 15 min, więc to nie przerwa',
        first_part_only: 'Pierwsza część przerwy, bez późniejszych 30 min',
        second_part_too_short: 'Druga część przerwy musi trwać 30 min',
        rest_too_short_to_end_day: 'Za krótko, by zakończyć dzień jazdy',
        ferry_movement: 'Wjazd na prom lub pociąg albo zjazd',
        outside_window: 'Za późno: czas na ten dzień już minął',
        not_longest_rest: 'Liczy się tylko najdłuższy nieprzerwany odpoczynek',
        interrupts_rest: 'To przerwało odpoczynek',
        manual_entry: 'Wpis manualny inny niż odpoczynek',
        assumed_rest: 'Brak zapisu, więc przyjęto odpoczynek',
        too_short_for_weekly_rest: 'Za krótko na odpoczynek tygodniowy',
        counted_for_other_week: 'Zaliczony do innego tygodnia',
        regular_weekly_rest:
            'Liczy się, ale dwa tygodnie wymagają dwóch odpoczynków tygodniowych',
        too_short_to_compensate:
            'Za mało czasu ponad odpoczynek, który i tak był wymagany',
    },
    notes: {
        no_extension_left:
            'Oba przedłużenia do 10 godzin w tamtym tygodniu były już wykorzystane.',
        no_reduction_left:
            'Wszystkie trzy skrócone odpoczynki dzienne od ostatniego odpoczynku tygodniowego były już wykorzystane.',
        crew_window:
            'W załodze kilkuosobowej odpoczynek dzienny musi zmieścić się w 30 godzinach.',
        ferry_bunk_assumed:
            'Przyjęto, że na promie lub w pociągu była dostępna koja, a przy regularnym odpoczynku tygodniowym kabina sypialna.',
        ferry_not_joined:
            'Odpoczynek dzienny na promie lub w pociągu można przerwać dwa razy, łącznie na godzinę, i tylko wtedy, gdy jest to odpoczynek regularny.',
        gaps_assumed_rest:
            'Wynik jest taki sam, nawet jeśli cały czas bez zapisu był odpoczynkiem.',
        international_goods:
            'W międzynarodowym przewozie rzeczy jest to dozwolone, jeśli skrócone odpoczynki zaczęły się poza krajem siedziby pracodawcy i krajem zamieszkania kierowcy. Menedżer może to włączyć w danych kierowcy.',
    },
};
