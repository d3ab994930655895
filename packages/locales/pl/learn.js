export default {
    title: 'Nauka',
    eyebrow: 'Dwie minuty na lekcję',
    position: 'Lekcja {{number}} z {{total}}',
    progress: 'Ukończono {{done}} z {{total}}',
    done: 'Ukończono',
    next: 'Następna lekcja',
    sources: {
        regulation: 'Rozporządzenie {{act}}, art. {{parts}}',
        directive: 'Dyrektywa {{act}}, art. {{parts}}',
        annex: 'Rozporządzenie {{act}}, załącznik IC, {{parts}}',
    },
    reminder: {
        title: 'Odczytuj i analizuj w terminie',
        cardPeriod: 'Co 28 dni',
        vehiclePeriod: 'Co 3 miesiące',
        penalty:
            'Za przekroczenie któregokolwiek z tych terminów grozi wysoka kara. Dla tachografu przepisy dopuszczają najwyżej 90 dni.',
    },
    verdicts: {
        lawful: 'Dozwolone',
        infraction: 'Naruszenie',
        gap: 'Luka w zapisie',
    },
    quiz: {
        title: 'Sprawdź się',
        right: 'Zgadza się',
        wrong: 'Nie do końca. Wybierz inną odpowiedź.',
    },
    about: {
        card: 'O karcie',
        'driving-limits': 'O limitach jazdy',
        breaks: 'O przerwach',
        rest: 'O odpoczynku',
        'manual-entries': 'O wpisach manualnych',
        'ferry-and-crew': 'O załodze',
    },
    lessons: {
        'driving-limits': {
            title: 'Czas prowadzenia pojazdu',
            summary: 'Limity na dzień, tydzień i dwa tygodnie',
            figures: {
                day: 'Dzień',
                week: 'Tydzień',
                fortnight: '2\u00a0tygodnie',
            },
            sections: {
                scope: {
                    title: 'Kogo dotyczą przepisy',
                    text: 'Pojazdów do przewozu rzeczy o dopuszczalnej masie całkowitej powyżej 3,5 t, łącznie z przyczepą. W przewozach międzynarodowych i kabotażu próg spada do 2,5 t.\nPrzepisy obejmują też pojazdy dla więcej niż dziewięciu osób łącznie z kierowcą. Niektóre przewozy są wyłączone, a przepisy krajowe mogą być surowsze.',
                },
                day: {
                    title: 'Dziewięć godzin dziennie',
                    text: 'Zsumuj całą jazdę między dwoma dziennymi okresami odpoczynku. O północy nic się nie zeruje. Dwa razy w tygodniu możesz prowadzić do 10 godzin.',
                },
                week: {
                    title: 'Tygodnie liczy się parami',
                    text: 'Tydzień trwa od 00:00 w poniedziałek do 24:00 w niedzielę. Prowadź najwyżej 56 godzin w jednym tygodniu i 90 w dowolnych dwóch kolejnych.',
                },
                work: {
                    title: 'Czas pracy ma własne limity',
                    text: 'Jazda i inna praca nie mogą razem przekroczyć 60 godzin w tygodniu ani średnio 48 w okresie czterech miesięcy. Przy pracy w porze nocnej limit to 10 godzin w ciągu 24. Przepisy krajowe bywają różne.',
                },
            },
            questions: {
                fortnight: {
                    text: 'W zeszłym tygodniu Twoja jazda trwała 56 godzin. Ile możesz prowadzić w tym tygodniu?',
                    a: '56 godzin',
                    b: '45 godzin',
                    c: '34 godziny',
                    why: 'Limit na dwa kolejne tygodnie to 90 godzin, a 56 już wykorzystano.',
                },
            },
        },
        breaks: {
            title: 'Przerwy',
            summary: 'Kiedy stanąć i jak podzielić przerwę',
            figures: { driving: 'Jazda', whole: 'Przerwa' },
            sections: {
                whole: {
                    title: 'Stań na 45 minut',
                    text: 'Najpóźniej po 4 h 30 min jazdy zrób 45 minut przerwy albo zacznij odpoczynek. Nie wykonuj wtedy żadnej pracy. Potem liczenie zaczyna się od nowa.',
                },
                split: {
                    title: 'Albo 15 minut, a potem 30',
                    text: 'Przerwę możesz podzielić na dwie części, tylko w tej kolejności. Drugą zacznij najpóźniej po łącznie 4 h 30 min jazdy.\nW okazjonalnym przewozie osób mogą to być dowolne dwie części po co najmniej 15 minut, które razem dają 45.',
                },
                work: {
                    title: 'Praca też wymaga przerw',
                    text: 'Nie wolno pracować ponad 6 godzin bez przerwy, a jazda też jest pracą. Od 6 do 9 godzin pracy dziennie wymaga 30 minut przerw, a dłuższa praca – 45. Każda przerwa musi trwać co najmniej 15 minut.',
                },
            },
            questions: {
                second: {
                    text: 'Masz za sobą 25 minut przerwy. Ile musi trwać druga część?',
                    a: '20 minut',
                    b: '30 minut',
                    c: '45 minut',
                    why: 'W przewozie rzeczy druga część trwa co najmniej 30 minut, nawet po dłuższej pierwszej.',
                },
            },
        },
        rest: {
            title: 'Odpoczynek dzienny i\u00a0tygodniowy',
            summary: 'Ile odpoczywać i kiedy najpóźniej zacząć',
            figures: { daily: 'Dzienny', weekly: 'Tygodniowy' },
            sections: {
                daily: {
                    title: 'Jedenaście godzin na każde 24',
                    text: 'Te 24 godziny biegną od końca ostatniego odpoczynku dziennego lub tygodniowego i liczy się tylko to, co się w nich mieści.\nRegularny dzienny okres odpoczynku możesz podzielić na 3 godziny, a potem 9. Między odpoczynkami tygodniowymi możesz trzy razy odebrać skrócony, 9-godzinny.',
                },
                weekly: {
                    title: 'Odpoczynek tygodniowy w ciągu sześciu dni',
                    text: 'Zacznij go najpóźniej po sześciu okresach 24-godzinnych od końca poprzedniego. Regularny tygodniowy okres odpoczynku trwa co najmniej 45 godzin i nie wolno go spędzić w pojeździe. Jeśli potrzebujesz noclegu, płaci pracodawca.',
                },
                reduced: {
                    title: 'Rekompensata za skrócenie',
                    text: 'W każdych dwóch kolejnych tygodniach potrzebne są dwa odpoczynki tygodniowe, a jeden z nich można skrócić do 24 godzin. Brakujące godziny dołącz w całości do odpoczynku trwającego co najmniej 9 godzin, przed końcem trzeciego tygodnia po tygodniu skrócenia.',
                },
            },
            questions: {
                latest: {
                    text: 'Zaczynasz dzień o 06:00 i nie masz już skróceń. O której najpóźniej musi zacząć się nieprzerwany odpoczynek dzienny?',
                    a: '19:00',
                    b: '21:00',
                    c: '24:00',
                    why: 'Całe 11 godzin musi zmieścić się przed 06:00 następnego dnia.',
                },
                owed: {
                    text: 'Skracasz odpoczynek tygodniowy do 30 godzin. Ile musisz zrekompensować?',
                    a: 'Nic',
                    b: '15 godzin, mogą być w częściach',
                    c: '15 godzin jednorazowo',
                    why: 'Do 45 zabrakło 15 godzin, a rekompensatę odbiera się w całości.',
                },
            },
        },
        card: {
            title: 'Twoja karta kierowcy',
            summary: 'Używanie, odczyt i utrata',
            sections: {
                use: {
                    title: 'Jedna karta i tylko własna',
                    text: 'Włóż ją, gdy przejmujesz pojazd, i nie wyjmuj do końca dnia pracy. Nigdy nie używaj karty cudzej, uszkodzonej ani nieważnej.',
                },
                country: {
                    title: 'Wpisz kraj',
                    text: 'Wpisz go lub potwierdź na początku i na końcu dnia pracy.\nPo przekroczeniu granicy stań w najbliższym możliwym miejscu i wpisz nowy kraj. Tachograf inteligentny w wersji 2 zapisuje to sam.',
                },
                download: {
                    title: 'Odczytuj ją co 28 dni',
                    text: 'Pełna karta nadpisuje najstarsze dni. Odczyt, czyli pobranie danych, tworzy kopię i niczego nie kasuje. Firma musi przechowywać pliki przez co najmniej 12 miesięcy.',
                },
                renew: {
                    title: 'Wymień ją zawczasu',
                    text: 'Karta jest ważna najwyżej pięć lat. Wniosek o następną złóż co najmniej 15 dni roboczych przed upływem ważności.',
                },
                lost: {
                    title: 'Zgubiona, skradziona lub uszkodzona',
                    text: 'Zgubienie lub kradzież zgłoś właściwym organom, a uszkodzoną kartę zwróć. Wniosek o nową złóż w ciągu 7 dni kalendarzowych.',
                },
                without: {
                    title: 'Zanim dostaniesz nową',
                    text: 'Z dowodem zgubienia, kradzieży lub usterki możesz jeździć przez 15 dni kalendarzowych, a dłużej tylko po to, by wrócić do bazy. Nie dotyczy to karty, która straciła ważność.\nNa początku i na końcu każdej trasy zrób wydruk. Dopisz imię i nazwisko, numer karty lub prawa jazdy oraz brakujące okresy i podpisz go.',
                },
            },
            questions: {
                lost: {
                    text: 'Twoja karta przestaje działać w trasie. Czy możesz jechać dalej?',
                    a: 'Nie, dopóki nie dostanę nowej',
                    b: 'Tak, przez 15 dni, z podpisanymi wydrukami',
                    c: 'Tak, na karcie kolegi',
                    why: 'Wydruki zastępują kartę. Wniosek o nową złóż w ciągu 7 dni.',
                },
            },
        },
        modes: {
            title: 'Cztery tryby',
            summary: 'Jazda, praca, gotowość i odpoczynek',
            sections: {
                driving: {
                    title: 'Prowadzenie pojazdu',
                    text: 'Jazda zapisuje się sama, gdy pojazd jest w ruchu. Pozostałe trzy tryby ustawiasz Ty, więc na każdym postoju sprawdź wyświetlacz.',
                },
                work: {
                    title: 'Inna praca',
                    text: 'Załadunek, kontrole, tankowanie, dokumenty i każda praca dla innego pracodawcy. Tachograf włącza ten tryb, gdy pojazd się zatrzyma.',
                },
                available: {
                    title: 'Okres gotowości',
                    text: 'Inaczej dyspozycyjność: oczekiwanie, którego długość znasz z góry, albo czas obok kierowcy podczas jazdy. Oczekiwanie o nieznanej długości to praca.\nGdy jedziesz w pojedynkę, Tachomira nigdy nie liczy gotowości jako przerwy.',
                },
                rest: {
                    title: 'Przerwa lub odpoczynek',
                    text: 'Czas wyłącznie dla Ciebie. Tym symbolem oznacza się też urlop i zwolnienie chorobowe.',
                },
            },
            questions: {
                loading: {
                    text: 'Nadzorujesz załadunek swojej naczepy. Który tryb jest właściwy?',
                    a: 'Inna praca',
                    b: 'Okres gotowości',
                    c: 'Przerwa lub odpoczynek',
                    why: 'Nadzór nad załadunkiem to praca, nawet jeśli niczego nie dźwigasz.',
                },
            },
        },
        'manual-entries': {
            title: 'Wpisy manualne',
            summary: 'Jak udokumentować czas z wyjętą kartą',
            sections: {
                gap: {
                    title: 'Luka to nie odpoczynek',
                    text: 'Karta wyjęta z tachografu niczego nie zapisuje. Ten czas musisz wpisać samodzielnie, inaczej nie udowodnisz odpoczynku.',
                },
                enter: {
                    title: 'Uzupełnij po włożeniu karty',
                    text: 'Tachograf pokazuje, kiedy wyjęto kartę, i proponuje wpis manualny. Zgódź się, wpisz każdy okres odpoczynku, pracy lub gotowości aż do teraz i zatwierdź, zanim ruszysz.',
                },
                missed: {
                    title: 'Gdy zabraknie wpisu',
                    text: 'Później nie da się go dodać na kartę, a inspektor może uznać jego brak za naruszenie.\nAby udokumentować ten czas, zrób przed jazdą wydruk, opisz na nim czynności i ich godziny, po czym go podpisz. Miej go przy sobie przez 56 dni.',
                },
            },
            questions: {
                holiday: {
                    text: 'Wracasz z tygodniowego urlopu. Co wpisujesz?',
                    a: 'Nic',
                    b: 'Gotowość',
                    c: 'Odpoczynek',
                    why: 'Urlop wpisuje się jako odpoczynek. Bez wpisu ten tydzień pozostaje nieznany.',
                },
            },
        },
        'ferry-and-crew': {
            title: 'Promy i jazda w załodze',
            summary: 'Dwa przypadki z innymi zasadami odpoczynku',
            sections: {
                ferry: {
                    title: 'Na promie lub w pociągu',
                    text: 'Regularny odpoczynek dzienny lub skrócony tygodniowy możesz przerwać dwa razy, łącznie na godzinę. Skróconego dziennego przerywać nie wolno. Potrzebujesz kabiny sypialnej, koi lub kuszetki. Oprócz odpoczynku ustaw symbol „prom/pociąg”.\nAby przerwać regularny odpoczynek tygodniowy, potrzebujesz kabiny sypialnej i przeprawy zaplanowanej na co najmniej 8 godzin.',
                },
                crew: {
                    title: 'W załodze kilkuosobowej',
                    text: 'Każda osoba potrzebuje 9 godzin odpoczynku w ciągu 30 godzin, na postoju. Po pierwszej godzinie obie muszą być w pojeździe przez cały czas jazdy.\nPrzerwę 45-minutową możesz odebrać, gdy prowadzi druga osoba, o ile jej nie pomagasz. Przy każdej zmianie za kierownicą trzeba zamienić karty miejscami.',
                },
            },
            questions: {
                moves: {
                    text: 'Podczas odpoczynku na promie przestawiasz ciężarówkę trzy razy, po 5 minut. Czy to dozwolone?',
                    a: 'Tak, to mniej niż godzina',
                    b: 'Nie, wolno najwyżej dwa razy',
                    c: 'Nie, odpoczynku nigdy nie wolno przerywać',
                    why: 'Obowiązują oba limity: dwa przerwania i łącznie jedna godzina.',
                },
            },
        },
        roadside: {
            title: 'Kontrola drogowa',
            summary: 'Co okazać i jak wyjaśnić',
            sections: {
                show: {
                    title: 'Co mieć przy sobie',
                    text: 'Kartę kierowcy oraz wszystkie zapisy odręczne, wydruki i wykresówki z bieżącego dnia i poprzednich 56 dni. Miej też zapasowy papier do drukarki.',
                },
                explain: {
                    title: 'Gdy trzeba było przekroczyć limit',
                    text: 'Jeśli pozwala na to bezpieczeństwo ruchu, możesz przekroczyć limit, by dojechać do odpowiedniego miejsca postoju, ale tylko na tyle, na ile wymaga tego bezpieczeństwo osób, pojazdu lub ładunku.\nZaraz po przyjeździe zapisz powód na wydruku. W zapisie nadal będzie naruszenie, a inspektor oceni Twój opis.',
                },
                app: {
                    title: 'Najpierw sprawdź się samodzielnie',
                    text: '„Kontrola drogowa” na ekranie Start pokazuje Twoje naruszenia i luki, także bez sieci i w języku inspektora. Nie zastępuje karty ani wydruków.',
                },
            },
            questions: {
                note: {
                    text: 'Wypadek blokuje drogę i docierasz na parking 20 minut za późno. Kiedy zapisujesz powód?',
                    a: 'Zaraz po zatrzymaniu',
                    b: 'Pod koniec tygodnia',
                    c: 'Gdy zapyta inspektor',
                    why: 'Powód trzeba zapisać najpóźniej po przybyciu na miejsce postoju.',
                },
            },
        },
    },
    examples: {
        extendedDay: '10 godzin jazdy, pierwszy raz w tym tygodniu.',
        thirdExtension: 'Taki sam dzień, trzeci raz w tym tygodniu.',
        wholeBreak: '4 h 30 min jazdy, 45 minut przerwy i dalsza jazda.',
        splitBreak: '15 minut, potem 30. Liczenie zaczyna się od nowa.',
        splitReversed: '30 minut, potem 15. Liczenie trwa dalej.',
        fullRest: 'Praca od 06:00 do 19:00, potem 11 godzin odpoczynku.',
        lateRest:
            'Praca od 06:00 do 22:00. Odpoczynek trwa 11 godzin, ale tylko 8 mieści się w 24.',
        stopOnRest: '45 minut postoju w trybie odpoczynku.',
        stopOnWork: 'Ten sam postój w trybie innej pracy nie jest przerwą.',
        nightUnknown: 'Karta była wyjęta na noc i nie zrobiono wpisu.',
        nightEntered: 'Ta sama noc, wpisana rano jako odpoczynek.',
        ferryRest:
            '11 godzin odpoczynku w trzech częściach, z 20 minutami na wjazd i 20 na zjazd.',
        crewDay:
            'Czynności jednego kierowcy podczas 18-godzinnej zmiany, potem 9 godzin odpoczynku.',
        blockedRoad:
            'Droga była zablokowana i przerwa zaczęła się 20 minut za późno.',
    },
};
