export default {
    title: 'Lernen',
    eyebrow: 'Zwei Minuten pro Lektion',
    position: 'Lektion {{number}} von {{total}}',
    progress: '{{done}} von {{total}} erledigt',
    done: 'Erledigt',
    next: 'Nächste Lektion',
    sources: {
        regulation: 'Verordnung {{act}}, Art. {{parts}}',
        directive: 'Richtlinie {{act}}, Art. {{parts}}',
        annex: 'Verordnung {{act}}, Anhang IC, {{parts}}',
    },
    reminder: {
        title: 'Rechtzeitig auslesen und analysieren',
        cardPeriod: 'Alle 28 Tage',
        vehiclePeriod: 'Alle 3 Monate',
        penalty:
            'Wer eine der Fristen versäumt, muss mit einem hohen Bußgeld rechnen. Beim Fahrzeug sind höchstens 90 Tage erlaubt.',
    },
    verdicts: { lawful: 'Zulässig', infraction: 'Verstoß', gap: 'Lücke' },
    quiz: {
        title: 'Testen Sie sich',
        right: 'Richtig',
        wrong: 'Nicht ganz. Versuchen Sie eine andere Antwort.',
    },
    about: {
        card: 'Lektion: Fahrerkarte',
        'driving-limits': 'Lektion: Lenkzeit',
        breaks: 'Lektion: Pausen',
        rest: 'Lektion: Ruhezeit',
        'manual-entries': 'Lektion: Nachträge',
        'ferry-and-crew': 'Lektion: Fahrt zu zweit',
    },
    lessons: {
        'driving-limits': {
            title: 'Die Regeln zur Lenkzeit',
            summary: 'Tag, Woche und Doppelwoche',
            figures: { day: 'Tag', week: 'Woche', fortnight: '2\u00a0Wochen' },
            sections: {
                scope: {
                    title: 'Für wen sie gelten',
                    text: 'Für Fahrzeuge im Güterverkehr mit einer zulässigen Höchstmasse über 3,5 t, samt Anhänger. Bei Fahrten über die Grenze und bei Kabotage liegt die Schwelle bei 2,5 t.\nDie Regeln gelten auch für Fahrzeuge mit mehr als neun Plätzen samt Fahrer. Einige Branchen sind ausgenommen, und nationale Regeln können strenger sein.',
                },
                day: {
                    title: 'Neun Stunden am Tag',
                    text: 'Es zählt die gesamte Lenkzeit zwischen zwei täglichen Ruhezeiten. Um Mitternacht beginnt nichts neu. Zweimal pro Woche dürfen Sie bis zu 10 Stunden fahren.',
                },
                week: {
                    title: 'Wochen zählen paarweise',
                    text: 'Eine Woche dauert von Montag 00:00 bis Sonntag 24:00 Uhr. Fahren Sie höchstens 56 Stunden in einer Woche und 90 in zwei Wochen in Folge.',
                },
                work: {
                    title: 'Die Arbeitszeit hat eigene Grenzen',
                    text: 'Lenkzeit und andere Arbeiten dürfen zusammen höchstens 60 Stunden pro Woche ergeben, im Schnitt von vier Monaten höchstens 48. Bei Nachtarbeit sind 10 von 24 Stunden erlaubt. Die nationalen Regeln unterscheiden sich.',
                },
            },
            questions: {
                fortnight: {
                    text: 'Sie sind letzte Woche 56 Stunden gefahren. Wie lange dürfen Sie diese Woche fahren?',
                    a: '56 Stunden',
                    b: '45 Stunden',
                    c: '34 Stunden',
                    why: 'In zwei Wochen in Folge sind 90 Stunden erlaubt, und 56 sind verbraucht.',
                },
            },
        },
        breaks: {
            title: 'Pausen',
            summary: 'Wann fällig und wie aufzuteilen',
            figures: { driving: 'Lenkzeit', whole: 'Pause' },
            sections: {
                whole: {
                    title: '45 Minuten anhalten',
                    text: 'Legen Sie spätestens nach 4 h 30 min Lenkzeit 45 Minuten Pause ein oder beginnen Sie eine Ruhezeit. In dieser Fahrtunterbrechung, wie die Verordnung sie nennt, ist keinerlei Arbeit erlaubt. Danach beginnt die Zählung neu.',
                },
                split: {
                    title: 'Oder 15 und dann 30\u00a0Minuten',
                    text: 'Sie dürfen die Pause teilen, aber nur in dieser Reihenfolge. Der zweite Teil ist spätestens nach insgesamt 4 h 30 min Lenkzeit fällig.\nIm Gelegenheitsverkehr mit Bussen genügen zwei Teile von je mindestens 15 Minuten, die zusammen 45 ergeben.',
                },
                work: {
                    title: 'Auch Arbeit braucht Pausen',
                    text: 'Sie dürfen nicht länger als 6 Stunden ohne Ruhepause arbeiten, und Lenken zählt als Arbeit. Bei 6 bis 9 Stunden Arbeit am Tag sind 30 Minuten Ruhepause nötig, darüber 45. Jeder Teil muss mindestens 15 Minuten dauern.',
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
            summary: 'Wie lange und ab wann',
            figures: { daily: 'Täglich', weekly: 'Wöchentlich' },
            sections: {
                daily: {
                    title: 'Elf von 24 Stunden',
                    text: 'Die 24 Stunden beginnen mit dem Ende Ihrer letzten täglichen oder wöchentlichen Ruhezeit. Nur was in diesem Zeitraum liegt, zählt.\nDie regelmäßige tägliche Ruhezeit dürfen Sie in erst 3 und dann 9 Stunden teilen. Zwischen zwei wöchentlichen Ruhezeiten ist dreimal eine reduzierte von 9 Stunden erlaubt.',
                },
                weekly: {
                    title: 'Wöchentliche Ruhezeit binnen sechs Tagen',
                    text: 'Beginnen Sie sie spätestens sechsmal 24 Stunden nach dem Ende der letzten. Eine regelmäßige wöchentliche Ruhezeit dauert mindestens 45 Stunden und darf nicht im Fahrzeug verbracht werden. Wenn Sie eine Unterkunft brauchen, zahlt Ihr Arbeitgeber.',
                },
                reduced: {
                    title: 'Eine Reduzierung ausgleichen',
                    text: 'In zwei Wochen in Folge sind stets zwei wöchentliche Ruhezeiten nötig. Eine davon darf auf 24 Stunden reduziert werden. Hängen Sie die fehlenden Stunden bis zum Ende der dritten Folgewoche am Stück an eine Ruhezeit von mindestens 9 Stunden an.',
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
                country: {
                    title: 'Das Land eingeben',
                    text: 'Geben Sie es zu Beginn und am Ende des Arbeitstags ein oder bestätigen Sie es.\nHalten Sie nach einer Grenze am nächstmöglichen Halteplatz und geben Sie das neue Land ein. Ein intelligenter Fahrtenschreiber der Version 2 erfasst den Grenzübertritt selbst.',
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
                    text: 'Melden Sie Verlust oder Diebstahl der Behörde und geben Sie eine defekte Karte zurück. Beantragen Sie binnen 7 Kalendertagen eine neue.',
                },
                without: {
                    title: 'Bis die neue Karte da ist',
                    text: 'Mit einem Nachweis über Verlust, Diebstahl oder Defekt dürfen Sie 15 Kalendertage fahren, länger nur für die Rückkehr zum Standort. Für eine abgelaufene Karte gilt das nicht.\nErstellen Sie zu Beginn und am Ende jeder Fahrt einen Ausdruck. Ergänzen Sie Ihren Namen, die Nummer von Karte oder Führerschein und fehlende Zeiten, und unterschreiben Sie.',
                },
            },
            questions: {
                lost: {
                    text: 'Ihre Karte fällt unterwegs aus. Dürfen Sie weiterfahren?',
                    a: 'Nein, erst mit einer neuen Karte',
                    b: 'Ja, 15 Tage lang, mit Ausdrucken samt Unterschrift',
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
                    title: 'Bereitschafts\u00adzeit',
                    text: 'Wartezeit, deren Dauer Sie vorher kennen, oder Zeit neben dem Fahrer während der Fahrt. Warten auf unbestimmte Zeit ist Arbeit.\nWenn Sie allein fahren, zählt Tachomira Bereitschaft nie als Pause.',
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
                    text: 'Später lässt sich der Nachtrag nicht mehr auf die Karte schreiben, und bei einer Kontrolle kann die Lücke als Verstoß gelten.\nUm die Zeit zu belegen, erstellen Sie vor der Fahrt einen Ausdruck, notieren darauf, was Sie wann getan haben, und unterschreiben ihn. Führen Sie ihn 56 Tage mit.',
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
                    text: 'Eine regelmäßige tägliche oder eine reduzierte wöchentliche Ruhezeit dürfen Sie zweimal für insgesamt eine Stunde unterbrechen, eine reduzierte tägliche nie. Sie brauchen eine Schlafkabine, eine Schlafkoje oder einen Liegeplatz. Stellen Sie zusätzlich zur Ruhezeit „Fähre/Zug“ ein.\nUm eine regelmäßige wöchentliche Ruhezeit zu unterbrechen, brauchen Sie eine Schlafkabine und eine geplante Reisedauer von mindestens 8 Stunden.',
                },
                crew: {
                    title: 'Im Mehrfahrerbetrieb',
                    text: 'Beide brauchen 9 Stunden Ruhezeit innerhalb von 30 Stunden, bei stehendem Fahrzeug. Nach der ersten Stunde müssen beide während der gesamten Lenkzeit an Bord sein.\nEine Pause von 45 Minuten dürfen Sie einlegen, während die andere Person fährt, sofern Sie ihr nicht helfen. Stecken Sie bei jedem Fahrerwechsel die Karten um.',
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
            summary: 'Vorzeigen und begründen',
            sections: {
                show: {
                    title: 'Was Sie mitführen müssen',
                    text: 'Ihre Fahrerkarte und alle handschriftlichen Aufzeichnungen, Ausdrucke und Schaublätter für heute und die vorherigen 56 Tage. Nehmen Sie Ersatzpapier für den Drucker mit.',
                },
                explain: {
                    title: 'Wenn Sie einen Grenzwert überschreiten mussten',
                    text: 'Wenn es die Verkehrssicherheit zulässt, dürfen Sie bis zu einem geeigneten Halteplatz weiterfahren, aber nur, soweit es die Sicherheit von Personen, Fahrzeug oder Ladung erfordert.\nVermerken Sie den Grund gleich bei der Ankunft auf einem Ausdruck. Die Aufzeichnung zeigt trotzdem einen Verstoß, und Ihr Vermerk wird bei der Kontrolle bewertet.',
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
        wholeBreak: '4 h 30 min Lenkzeit, 45 Minuten Pause, dann Weiterfahrt.',
        splitBreak: 'Erst 15 Minuten, dann 30. Die Zählung beginnt neu.',
        splitReversed: 'Erst 30 Minuten, dann 15. Die Zählung läuft weiter.',
        fullRest: 'Arbeit von 06:00 bis 19:00 Uhr, dann 11 Stunden Ruhezeit.',
        lateRest:
            'Arbeit von 06:00 bis 22:00 Uhr. Die Ruhezeit dauert 11 Stunden, aber nur 8 liegen innerhalb der 24.',
        stopOnRest: 'Ein Halt von 45 Minuten, eingestellt ist Ruhe.',
        stopOnWork:
            'Bleibt „andere Arbeiten“ eingestellt, ist derselbe Halt keine Pause.',
        nightUnknown:
            'Die Karte war über Nacht entnommen, und nichts wurde nachgetragen.',
        nightEntered:
            'Dieselbe Nacht, am nächsten Morgen als Ruhezeit nachgetragen.',
        ferryRest:
            '11 Stunden Ruhezeit in drei Teilen, dazwischen je 20 Minuten, um an und von Bord zu fahren.',
        crewDay:
            'Die Einsätze einer Person in einer Schicht von 18 Stunden, dann 9 Stunden Ruhezeit.',
        blockedRoad:
            'Die Straße war blockiert, und die Pause kam 20 Minuten zu spät.',
    },
};
