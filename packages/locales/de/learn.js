export default {
    title: 'Lernen',
    eyebrow: 'Zwei Minuten pro Lektion',
    position: 'Lektion {{number}} von {{total}}',
    progress: '{{done}} von {{total}} erledigt',
    done: 'Erledigt',
    next: 'Nächste Lektion',
    source: 'Verordnung {{regulation}}, Art. {{articles}}',
    reminder: {
        title: 'Rechtzeitig auslesen und analysieren',
        cardPeriod: 'Alle 28 Tage',
        vehiclePeriod: 'Alle 3 Monate',
        penalty:
            'Wer eine der Fristen versäumt, muss mit einer hohen Strafe rechnen. Die 3 Monate dürfen 90 Tage nicht überschreiten.',
    },
    verdicts: { lawful: 'Zulässig', infraction: 'Verstoß', gap: 'Lücke' },
    quiz: {
        title: 'Testen Sie sich',
        right: 'Richtig',
        wrong: 'Nicht ganz. Versuchen Sie eine andere Antwort.',
    },
    about: {
        card: 'Zur Fahrerkarte',
        'driving-limits': 'Zu Lenkzeiten',
        breaks: 'Zu Pausen',
        rest: 'Zu Ruhezeiten',
        'manual-entries': 'Zu Nachträgen',
        'ferry-and-crew': 'Zur Fahrt zu zweit',
    },
    lessons: {
        'driving-limits': {
            title: 'Die Regeln zur Lenkzeit',
            summary: 'Grenzen für Tag, Woche und Doppelwoche',
            figures: { day: 'Tag', week: 'Woche', fortnight: '2\u00a0Wochen' },
            sections: {
                scope: {
                    title: 'Für wen sie gelten',
                    text: 'Für Fahrzeuge zur Güterbeförderung über 3,5 t und Fahrzeuge für mehr als neun Personen einschließlich Fahrer. Im grenzüberschreitenden Güterverkehr und bei Kabotage auch für Transporter über 2,5 t. Einige Branchen sind ausgenommen.',
                },
                day: {
                    title: 'Neun Stunden am Tag',
                    text: 'Es zählt die gesamte Lenkzeit zwischen zwei täglichen Ruhezeiten. Um Mitternacht beginnt nichts neu. Zweimal pro Woche dürfen Sie bis zu 10 Stunden fahren.',
                },
                week: {
                    title: 'Wochen zählen paarweise',
                    text: 'Eine Woche dauert von Montag 00:00 bis Sonntag 24:00 Uhr. Fahren Sie höchstens 56 Stunden in einer Woche und 90 in zwei aufeinanderfolgenden.',
                },
                work: {
                    title: 'Die Arbeitszeit hat eigene Grenzen',
                    text: 'Nach der Richtlinie 2002/15 dürfen Lenkzeit und andere Arbeiten zusammen 60 Stunden pro Woche nicht überschreiten, bei Nachtarbeit auch nicht 10 Stunden innerhalb von 24. Die nationalen Regeln unterscheiden sich.',
                },
            },
            questions: {
                fortnight: {
                    text: 'Sie sind letzte Woche 56 Stunden gefahren. Wie lange dürfen Sie diese Woche fahren?',
                    a: '56 Stunden',
                    b: '45 Stunden',
                    c: '34 Stunden',
                    why: 'In zwei aufeinanderfolgenden Wochen sind 90 Stunden erlaubt, und 56 sind verbraucht.',
                },
            },
        },
        breaks: {
            title: 'Pausen',
            summary:
                'Wann die Fahrtunterbrechung fällig ist und wie Sie sie aufteilen',
            figures: { driving: 'Lenkzeit', whole: 'Pause' },
            sections: {
                whole: {
                    title: '45 Minuten anhalten',
                    text: 'Legen Sie spätestens nach 4 h 30 min Lenkzeit eine Fahrtunterbrechung von 45 Minuten ein oder beginnen Sie eine Ruhezeit. Dabei ist keinerlei Arbeit erlaubt. Danach beginnt die Zählung neu.',
                },
                split: {
                    title: 'Oder erst 15 Minuten, dann 30',
                    text: 'Sie dürfen die Fahrtunterbrechung in zwei Teilen nehmen, aber nur in dieser Reihenfolge. Im Personengelegenheitsverkehr sind zwei beliebige Teile von je mindestens 15 Minuten erlaubt, die zusammen 45 ergeben.',
                },
                work: {
                    title: 'Auch Arbeit braucht Pausen',
                    text: 'Nach der Richtlinie 2002/15 dürfen Sie nicht länger als 6 Stunden ohne Ruhepause arbeiten. Bei über 6 Stunden Arbeit am Tag sind 30 Minuten Ruhepause nötig, bei über 9 Stunden 45. Jede muss mindestens 15 Minuten dauern.',
                },
            },
            questions: {
                second: {
                    text: 'Sie haben die Fahrt für 25 Minuten unterbrochen. Wie lang muss der zweite Teil sein?',
                    a: '20 Minuten',
                    b: '30 Minuten',
                    c: '45 Minuten',
                    why: 'Im Güterverkehr dauert der zweite Teil mindestens 30 Minuten, auch nach einem längeren ersten Teil.',
                },
            },
        },
        rest: {
            title: 'Tägliche und wöchentliche Ruhezeit',
            summary: 'Wie lange Sie ruhen müssen und ab wann',
            figures: { daily: 'Täglich', weekly: 'Wöchentlich' },
            sections: {
                daily: {
                    title: 'Elf von 24 Stunden',
                    text: 'Die 24 Stunden beginnen mit dem Ende Ihrer letzten Ruhezeit, und nur Ruhezeit innerhalb dieses Zeitraums zählt. Zwischen zwei wöchentlichen Ruhezeiten dürfen Sie sie dreimal auf 9 Stunden reduzieren. Oder Sie teilen sie in erst 3 und dann 9 Stunden auf.',
                },
                weekly: {
                    title: 'Wöchentliche Ruhezeit nach spätestens sechs Tagen',
                    text: 'Beginnen Sie 45 Stunden Ruhezeit spätestens sechs 24-Stunden-Zeiträume nach dem Ende der letzten wöchentlichen Ruhezeit. Diese 45 Stunden dürfen Sie nicht im Fahrzeug verbringen. Wenn Sie eine Unterkunft brauchen, zahlt Ihr Arbeitgeber.',
                },
                reduced: {
                    title: 'Eine Reduzierung ausgleichen',
                    text: 'In zwei aufeinanderfolgenden Wochen sind stets zwei wöchentliche Ruhezeiten nötig. Eine davon darf auf 24 Stunden reduziert werden. Hängen Sie die fehlenden Stunden bis zum Ende der dritten Folgewoche am Stück an eine Ruhezeit von mindestens 9 Stunden an.',
                },
            },
            questions: {
                latest: {
                    text: 'Ihr Tag beginnt um 06:00 Uhr, und Sie haben keine Reduzierung mehr. Wann muss eine ununterbrochene tägliche Ruhezeit spätestens beginnen?',
                    a: '19:00 Uhr',
                    b: '21:00 Uhr',
                    c: '24:00 Uhr',
                    why: 'Alle 11 Stunden müssen vor 06:00 Uhr am nächsten Tag liegen.',
                },
                owed: {
                    text: 'Sie reduzieren Ihre wöchentliche Ruhezeit auf 30 Stunden. Was müssen Sie ausgleichen?',
                    a: 'Nichts',
                    b: '15 Stunden, auch in Teilen',
                    c: '15 Stunden am Stück',
                    why: 'Zu 45 Stunden fehlten 15, und der Ausgleich wird am Stück genommen.',
                },
            },
        },
        card: {
            title: 'Ihre Fahrerkarte',
            summary: 'Benutzung, Download und Verlust',
            sections: {
                use: {
                    title: 'Eine Karte, und nur die eigene',
                    text: 'Stecken Sie die Karte, wenn Sie das Fahrzeug übernehmen, und lassen Sie sie bis zum Ende des Arbeitstags im Gerät. Benutzen Sie nie eine fremde, defekte oder abgelaufene Karte.',
                },
                download: {
                    title: 'Alle 28 Tage auslesen',
                    text: 'Eine volle Karte überschreibt ihre ältesten Tage. Das Auslesen erstellt eine Kopie und löscht nichts. Das Unternehmen muss die Dateien mindestens 12 Monate aufbewahren.',
                },
                renew: {
                    title: 'Rechtzeitig erneuern',
                    text: 'Eine Karte gilt höchstens fünf Jahre. Beantragen Sie die nächste spätestens 15 Arbeitstage vor Ablauf.',
                },
                lost: {
                    title: 'Verloren, gestohlen oder defekt',
                    text: 'Melden Sie es und beantragen Sie innerhalb von 7 Tagen eine neue Karte. Sie dürfen 15 Tage ohne Karte fahren, länger nur für die Rückkehr zum Standort. Erstellen und unterschreiben Sie zu Beginn und am Ende jeder Fahrt einen Ausdruck.',
                },
            },
            questions: {
                lost: {
                    text: 'Ihre Karte fällt unterwegs aus. Dürfen Sie weiterfahren?',
                    a: 'Nein, erst mit einer neuen Karte',
                    b: 'Ja, 15 Tage lang, mit unterschriebenen Ausdrucken',
                    c: 'Ja, mit der Karte eines Kollegen',
                    why: 'Die Ausdrucke ersetzen die Karte. Beantragen Sie innerhalb von 7 Tagen eine neue.',
                },
            },
        },
        modes: {
            title: 'Die vier Tätigkeiten',
            summary: 'Lenken, Arbeit, Bereitschaft und Ruhe',
            sections: {
                driving: {
                    title: 'Lenkzeit',
                    text: 'Wird automatisch aufgezeichnet, sobald das Fahrzeug fährt. Die anderen drei stellen Sie selbst ein. Schauen Sie deshalb bei jedem Halt auf die Anzeige.',
                },
                work: {
                    title: 'Andere Arbeiten',
                    text: 'Laden, Kontrollen, Tanken, Papiere und jede Arbeit für einen anderen Arbeitgeber. Der Fahrtenschreiber schaltet darauf um, wenn das Fahrzeug hält.',
                },
                available: {
                    title: 'Bereitschaftszeit',
                    text: 'Wartezeit, deren Dauer Sie vorher kennen, oder Zeit auf dem Beifahrersitz. Wenn Sie allein fahren, zählt Tachomira sie nie als Fahrtunterbrechung.',
                },
                rest: {
                    title: 'Pause oder Ruhezeit',
                    text: 'Zeit, die nur Ihnen gehört. Auch Jahresurlaub und Krankheit fallen unter dieses Zeichen.',
                },
            },
            questions: {
                loading: {
                    text: 'Sie überwachen das Beladen Ihres Aufliegers. Welche Tätigkeit stellen Sie ein?',
                    a: 'Andere Arbeiten',
                    b: 'Bereitschaftszeit',
                    c: 'Pause oder Ruhezeit',
                    why: 'Das Beladen zu überwachen ist Arbeit, auch wenn Sie nichts heben.',
                },
            },
        },
        'manual-entries': {
            title: 'Manuelle Nachträge',
            summary: 'Zeiten ohne gesteckte Karte nachweisen',
            sections: {
                gap: {
                    title: 'Eine Lücke ist keine Ruhezeit',
                    text: 'Solange Ihre Karte nicht im Fahrtenschreiber steckt, zeichnet sie nichts auf. Diese Zeit müssen Sie selbst nachtragen, sonst können Sie Ihre Ruhezeit nicht nachweisen.',
                },
                enter: {
                    title: 'Beim Stecken der Karte nachtragen',
                    text: 'Der Fahrtenschreiber zeigt die letzte Entnahme und bietet einen Nachtrag an. Stimmen Sie zu, geben Sie jede Ruhe-, Arbeits- und Bereitschaftszeit bis jetzt ein und bestätigen Sie, bevor Sie losfahren.',
                },
                missed: {
                    title: 'Wenn Sie es versäumt haben',
                    text: 'Später lässt sich der Nachtrag nicht mehr auf die Karte schreiben. Erstellen Sie einen Ausdruck, notieren Sie darauf, was Sie wann getan haben, unterschreiben Sie ihn und führen Sie ihn 56 Tage mit.',
                },
            },
            questions: {
                holiday: {
                    text: 'Sie kommen aus einer Woche Urlaub zurück. Was tragen Sie nach?',
                    a: 'Nichts',
                    b: 'Bereitschaftszeit',
                    c: 'Ruhezeit',
                    why: 'Urlaub wird als Ruhezeit nachgetragen. Ohne Nachtrag bleibt die Woche unbekannt.',
                },
            },
        },
        'ferry-and-crew': {
            title: 'Fähre und Fahrt zu zweit',
            summary: 'Zwei Sonderfälle bei der Ruhezeit',
            sections: {
                ferry: {
                    title: 'Auf der Fähre oder im Zug',
                    text: 'Eine tägliche Ruhezeit von 11 Stunden oder eine reduzierte wöchentliche Ruhezeit dürfen Sie zweimal unterbrechen, für insgesamt eine Stunde. Sie brauchen eine Schlafkabine, eine Schlafkoje oder einen Liegeplatz. Stellen Sie zusätzlich zur Ruhezeit „Fähre/Zug“ ein. Um eine regelmäßige wöchentliche Ruhezeit zu unterbrechen, brauchen Sie eine Schlafkabine und eine geplante Reisedauer von mindestens 8 Stunden.',
                },
                crew: {
                    title: 'Im Mehrfahrerbetrieb',
                    text: 'Beide brauchen innerhalb von 30 Stunden 9 Stunden Ruhezeit bei stehendem Fahrzeug. Nach der ersten Stunde müssen beide während der gesamten Lenkzeit an Bord sein. Ihre Fahrtunterbrechung dürfen Sie einlegen, während die andere Person fährt, sofern Sie ihr nicht helfen.',
                },
            },
            questions: {
                moves: {
                    text: 'Während einer Ruhezeit auf der Fähre bewegen Sie den Lkw dreimal für je 5 Minuten. Ist das erlaubt?',
                    a: 'Ja, es ist weniger als eine Stunde',
                    b: 'Nein, höchstens zweimal',
                    c: 'Nein, eine Ruhezeit darf nie unterbrochen werden',
                    why: 'Beide Grenzen gelten: zwei Unterbrechungen und insgesamt eine Stunde.',
                },
            },
        },
        roadside: {
            title: 'Straßenkontrolle',
            summary: 'Was Sie vorzeigen und wie Sie etwas begründen',
            sections: {
                show: {
                    title: 'Was Sie mitführen müssen',
                    text: 'Ihre Fahrerkarte und alle handschriftlichen Aufzeichnungen, Ausdrucke und Schaublätter für heute und die vorherigen 56 Tage. Nehmen Sie Ersatzpapier für den Drucker mit.',
                },
                explain: {
                    title: 'Wenn Sie eine Grenze überschreiten mussten',
                    text: 'Wenn es die Verkehrssicherheit zulässt, dürfen Sie so weit abweichen, wie es bis zu einem sicheren Halteplatz nötig ist. Vermerken Sie den Grund gleich bei der Ankunft auf einem Ausdruck. Die Aufzeichnung zeigt trotzdem einen Verstoß, und das Kontrollpersonal bewertet Ihren Vermerk.',
                },
                app: {
                    title: 'Erst selbst prüfen',
                    text: '„Straßenkontrolle“ auf der Startseite zeigt Ihre Verstöße und Lücken, auch offline und in der Sprache des Kontrollpersonals. Karte und Ausdrucke ersetzt das nicht.',
                },
            },
            questions: {
                note: {
                    text: 'Ein Unfall blockiert die Straße, und Sie erreichen einen Parkplatz 20 Minuten zu spät. Wann vermerken Sie den Grund?',
                    a: 'Sobald ich angehalten habe',
                    b: 'Am Ende der Woche',
                    c: 'Wenn ich bei einer Kontrolle gefragt werde',
                    why: 'Der Vermerk ist spätestens bei Erreichen des Halteplatzes fällig.',
                },
            },
        },
    },
    examples: {
        extendedDay: '10 Stunden Lenkzeit, zum ersten Mal in dieser Woche.',
        thirdExtension: 'Der gleiche Tag, zum dritten Mal in dieser Woche.',
        wholeBreak:
            '4 h 30 min Lenkzeit, 45 Minuten Fahrtunterbrechung, dann Weiterfahrt.',
        splitBreak: 'Erst 15 Minuten, dann 30. Die Zählung beginnt neu.',
        splitReversed: 'Erst 30 Minuten, dann 15. Die Zählung läuft weiter.',
        fullRest: 'Arbeit von 06:00 bis 19:00 Uhr, dann 11 Stunden Ruhezeit.',
        lateRest:
            'Arbeit von 06:00 bis 22:00 Uhr. Die Ruhezeit dauert 11 Stunden, aber nur 8 liegen innerhalb der 24.',
        stopOnRest: 'Ein Halt von 45 Minuten, eingestellt ist Ruhe.',
        stopOnWork:
            'Bleibt „andere Arbeiten“ eingestellt, ist derselbe Halt keine Fahrtunterbrechung.',
        nightUnknown:
            'Die Karte war über Nacht entnommen, und nichts wurde nachgetragen.',
        nightEntered:
            'Dieselbe Nacht, am nächsten Morgen als Ruhezeit nachgetragen.',
        ferryRest:
            '11 Stunden Ruhezeit in drei Teilen, mit 20 Minuten für die Auffahrt und 20 für die Abfahrt.',
        crewDay:
            'Die Einsätze einer Person in einer Schicht von 18 Stunden, dann 9 Stunden Ruhezeit.',
        blockedRoad:
            'Die Straße war blockiert, und die Fahrtunterbrechung kam 20 Minuten zu spät.',
    },
};
