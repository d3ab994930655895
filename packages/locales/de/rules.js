export default {
    continuous_driving: {
        title: 'Fahrt zu spät unterbrochen',
        short: 'Pause',
        you: 'Sie sind <b>{{measured}}</b> ohne volle Fahrtunterbrechung gefahren. Erlaubt sind {{limit}}.',
        driver: 'Die Lenkzeit ohne volle Fahrtunterbrechung betrug <b>{{measured}}</b>. Erlaubt sind {{limit}}.',
    },
    daily_driving: {
        title: 'Tageslenkzeit zu lang',
        short: 'Tageslenkzeit',
        you: 'Sie sind zwischen zwei täglichen Ruhezeiten <b>{{measured}}</b> gefahren. An diesem Tag waren {{limit}} erlaubt.',
        driver: 'Die Lenkzeit zwischen zwei täglichen Ruhezeiten betrug <b>{{measured}}</b>. An diesem Tag waren {{limit}} erlaubt.',
    },
    weekly_driving: {
        title: 'Wochenlenkzeit zu lang',
        short: 'Wochenlenkzeit',
        you: 'Sie sind in einer Woche <b>{{measured}}</b> gefahren. Erlaubt sind {{limit}}.',
        driver: 'Die Lenkzeit in einer Woche betrug <b>{{measured}}</b>. Erlaubt sind {{limit}}.',
    },
    fortnightly_driving: {
        title: 'Lenkzeit der Doppelwoche zu lang',
        short: 'Doppelwoche',
        you: 'Sie sind in zwei Wochen in Folge <b>{{measured}}</b> gefahren. Erlaubt sind {{limit}}.',
        driver: 'Die Lenkzeit in zwei Wochen in Folge betrug <b>{{measured}}</b>. Erlaubt sind {{limit}}.',
    },
    daily_rest: {
        title: 'Tägliche Ruhezeit zu kurz',
        short: 'Tägl. Ruhezeit',
        you: 'Ihre längste Ruhezeit innerhalb von 24 Stunden betrug <b>{{measured}}</b>. Nötig waren mindestens {{limit}}.',
        driver: 'Die längste Ruhezeit innerhalb von 24 Stunden betrug <b>{{measured}}</b>. Nötig waren mindestens {{limit}}.',
    },
    daily_rest_crew: {
        title: 'Tägliche Ruhezeit im Mehrfahrerbetrieb zu kurz',
        short: 'Ruhezeit zu zweit',
        you: 'Ihre längste Ruhezeit innerhalb von 30 Stunden betrug <b>{{measured}}</b>. Nötig waren mindestens {{limit}}.',
        driver: 'Die längste Ruhezeit innerhalb von 30 Stunden betrug <b>{{measured}}</b>. Nötig waren mindestens {{limit}}.',
    },
    weekly_rest_late: {
        title: 'Wöchentliche Ruhezeit zu spät',
        short: 'Ruhezeit zu spät',
        you: 'Zwischen zwei Ihrer wöchentlichen Ruhezeiten lagen <b>{{measured}}</b>. Erlaubt sind {{limit}}, also sechs Tage.',
        driver: 'Zwischen zwei wöchentlichen Ruhezeiten lagen <b>{{measured}}</b>. Erlaubt sind {{limit}}, also sechs Tage.',
    },
    weekly_rest_short: {
        title: 'Wöchentliche Ruhezeit zu kurz',
        short: 'Wöch. Ruhezeit',
        you: 'Ihre wöchentliche Ruhezeit dauerte <b>{{measured}}</b>. Nötig waren mindestens {{limit}}.',
        driver: 'Die wöchentliche Ruhezeit dauerte <b>{{measured}}</b>. Nötig waren mindestens {{limit}}.',
    },
    weekly_rest_two_weeks: {
        title: 'Wöchentliche Ruhezeit fehlt in der Doppelwoche',
        short: 'Ruhezeit fehlt',
        you: 'In diesen zwei Wochen fehlte Ihnen eine weitere wöchentliche Ruhezeit von {{limit}}. Am nächsten kam ihr eine Ruhezeit von <b>{{measured}}</b>.',
        driver: 'In diesen zwei Wochen fehlte eine weitere wöchentliche Ruhezeit von {{limit}}. Am nächsten kam ihr eine Ruhezeit von <b>{{measured}}</b>.',
    },
    weekly_rest_compensation: {
        title: 'Reduzierte wöchentliche Ruhezeit nicht ausgeglichen',
        short: 'Ausgleich',
        you: 'Ihre wöchentliche Ruhezeit dauerte <b>{{measured}}</b> statt {{limit}}. Die Differenz von {{difference}} haben Sie nicht rechtzeitig ausgeglichen.',
        driver: 'Die wöchentliche Ruhezeit dauerte <b>{{measured}}</b> statt {{limit}}. Die Differenz von {{difference}} wurde nicht rechtzeitig ausgeglichen.',
    },
    continuous_work: {
        title: 'Zu lange ohne Ruhepause gearbeitet',
        short: 'Arbeit am Stück',
        you: 'Sie haben <b>{{measured}}</b> ohne Ruhepause gearbeitet. Erlaubt sind {{limit}}.',
        driver: 'Die Arbeitszeit ohne Ruhepause betrug <b>{{measured}}</b>. Erlaubt sind {{limit}}.',
    },
    work_breaks: {
        title: 'Ruhepausen zu kurz',
        short: 'Ruhepausen',
        you: 'Ihre Ruhepausen ergaben <b>{{measured}}</b>. Ein so langer Arbeitstag erfordert {{limit}}.',
        driver: 'Die Ruhepausen ergaben <b>{{measured}}</b>. Ein so langer Arbeitstag erfordert {{limit}}.',
    },
    weekly_working_time: {
        title: 'Wöchentliche Arbeitszeit zu lang',
        short: 'Arbeitswoche',
        you: 'Sie haben in einer Woche <b>{{measured}}</b> gearbeitet, einschließlich Lenkzeit. Erlaubt sind {{limit}}.',
        driver: 'Die Arbeitszeit in einer Woche betrug <b>{{measured}}</b>, einschließlich Lenkzeit. Erlaubt sind {{limit}}.',
    },
    night_work: {
        title: 'Nachtarbeit zu lang',
        short: 'Nachtarbeit',
        you: 'Sie haben in 24 Stunden mit Nachtarbeit <b>{{measured}}</b> gearbeitet. Erlaubt sind {{limit}}.',
        driver: 'Die Arbeitszeit in 24 Stunden mit Nachtarbeit betrug <b>{{measured}}</b>. Erlaubt sind {{limit}}.',
    },
    figures: '{{measured}} von {{limit}}',
    severity: {
        minor: 'Gering',
        serious: 'Schwer',
        very_serious: 'Sehr schwer',
    },
    euCategory: {
        MI: 'geringfügiger Verstoß',
        SI: 'schwerwiegender Verstoß',
        VSI: 'sehr schwerwiegender Verstoß',
        MSI: 'schwerster Verstoß',
    },
    source: {
        regulation: 'Verordnung 561/2006, Artikel {{article}}.',
        directive: 'Richtlinie 2002/15, Artikel {{article}}.',
        category: 'EU-Kategorie: {{category}}.',
    },
    periods: {
        driving_day: 'Lenktag',
        working_day: 'Arbeitstag',
        duty: 'Im Dienst',
    },
    reasons: {
        available_not_break: 'Bereitschaft wird nicht als Pause gezählt',
        available_not_rest: 'Bereitschaft ist keine Ruhezeit',
        work_not_break: 'Arbeit ist keine Pause',
        out_of_scope: 'Fahrten mit „OUT“ zählen als Arbeit',
        not_recorded: 'Nichts aufgezeichnet',
        break_too_short: 'Unter 15 min, zählt nicht als Pause',
        first_part_only:
            'Erster Teil einer Fahrtunterbrechung, ohne 30 min danach',
        second_part_too_short: 'Der zweite Teil muss 30 min dauern',
        rest_too_short_to_end_day: 'Zu kurz, um den Lenktag zu beenden',
        ferry_movement: 'Fahrt an oder von Bord (Fähre, Zug)',
        outside_window: 'Zu spät: Der Tageszeitraum war abgelaufen',
        not_longest_rest: 'Nur die längste ununterbrochene Ruhezeit zählt',
        interrupts_rest: 'Hat die Ruhezeit unterbrochen',
        manual_entry: 'Nachgetragen, aber nicht als Ruhezeit',
        assumed_rest: 'Nicht aufgezeichnet, daher als Ruhezeit angenommen',
        too_short_for_weekly_rest: 'Zu kurz für eine wöchentliche Ruhezeit',
        counted_for_other_week: 'Zählt für eine andere Woche',
        regular_weekly_rest:
            'Zählt, aber zwei Wochen erfordern zwei wöchentliche Ruhezeiten',
        too_short_to_compensate:
            'Zu wenig Zeit über die ohnehin nötige Ruhezeit hinaus',
    },
    notes: {
        no_extension_left:
            'Beide Verlängerungen auf 10 Stunden waren in dieser Woche schon verbraucht.',
        no_reduction_left:
            'Alle drei reduzierten täglichen Ruhezeiten seit der letzten wöchentlichen Ruhezeit waren schon verbraucht.',
        crew_window:
            'Im Mehrfahrerbetrieb muss die tägliche Ruhezeit innerhalb von 30 Stunden liegen.',
        ferry_bunk_assumed:
            'Angenommen wird eine Schlafkoje auf der Fähre oder im Zug, bei einer regelmäßigen wöchentlichen Ruhezeit eine Schlafkabine.',
        ferry_not_joined:
            'Eine tägliche Ruhezeit auf der Fähre oder im Zug darf zweimal für insgesamt eine Stunde unterbrochen werden, aber nur, wenn es eine regelmäßige ist.',
        gaps_assumed_rest:
            'Das gilt auch, wenn die gesamte nicht aufgezeichnete Zeit Ruhezeit war.',
        international_goods:
            'Im grenzüberschreitenden Güterverkehr ist das erlaubt, wenn die reduzierten Ruhezeiten weder im Land des Arbeitgebers noch im Wohnsitzland des Fahrers begannen. Die Fuhrparkleitung kann das in den Fahrerdaten einschalten.',
    },
};
