export default {
    title: 'Aprender',
    eyebrow: 'Dos minutos por lección',
    position: 'Lección {{number}} de {{total}}',
    progress: '{{done}} de {{total}} hechas',
    done: 'Hecha',
    next: 'Siguiente lección',
    sources: {
        regulation: 'Reglamento {{act}}, art. {{parts}}',
        directive: 'Directiva {{act}}, art. {{parts}}',
        annex: 'Reglamento {{act}}, anexo IC, {{parts}}',
    },
    reminder: {
        title: 'Descarga y analiza a tiempo',
        cardPeriod: 'Cada 28 días',
        vehiclePeriod: 'Cada 3 meses',
        penalty:
            'Incumplir cualquiera de los dos plazos conlleva una sanción grave. Para el vehículo, la ley permite 90 días como máximo.',
    },
    verdicts: {
        lawful: 'Cumple las normas',
        infraction: 'Infracción',
        gap: 'Hueco en el registro',
    },
    quiz: {
        title: 'Ponte a prueba',
        right: 'Correcto',
        wrong: 'No es esa. Prueba con otra respuesta.',
    },
    about: {
        card: 'Sobre la tarjeta',
        'driving-limits': 'Sobre los límites',
        breaks: 'Sobre las pausas',
        rest: 'Sobre el descanso',
        'manual-entries': 'Sobre la entrada manual',
        'ferry-and-crew': 'Sobre conducir en equipo',
    },
    lessons: {
        'driving-limits': {
            title: 'Normas del tiempo de conducción',
            summary: 'Límites por día, semana y dos semanas',
            figures: {
                day: 'Día',
                week: 'Semana',
                fortnight: '2\u00a0semanas',
            },
            sections: {
                scope: {
                    title: 'A quién se aplican',
                    text: 'A los vehículos de mercancías con una masa máxima autorizada de más de 3,5 t, remolque incluido. En el transporte internacional y el cabotaje, el umbral baja a 2,5 t.\nLas normas se aplican también a los vehículos para más de nueve personas, incluido el conductor. Algunas actividades están exentas, y las normas nacionales pueden ir más lejos.',
                },
                day: {
                    title: 'Nueve horas al día',
                    text: 'Suma toda la conducción entre dos períodos de descanso diario. La medianoche no pone nada a cero. Dos veces por semana puedes conducir hasta 10 horas.',
                },
                week: {
                    title: 'Las semanas van de dos en dos',
                    text: 'La semana va de las 00:00 del lunes a las 24:00 del domingo. Conduce como máximo 56 horas en una semana y 90 en dos consecutivas.',
                },
                work: {
                    title: 'El tiempo de trabajo tiene sus límites',
                    text: 'La conducción y los otros trabajos no pueden sumar más de 60 horas en una semana, ni más de 48 semanales de media en cuatro meses. Si trabajas de noche, el límite es de 10 horas en 24. Las normas nacionales varían.',
                },
            },
            questions: {
                fortnight: {
                    text: 'La semana pasada condujiste 56 horas. ¿Cuánto puedes conducir esta semana?',
                    a: '56 horas',
                    b: '45 horas',
                    c: '34 horas',
                    why: 'Dos semanas seguidas admiten 90 horas, y ya has usado 56.',
                },
            },
        },
        breaks: {
            title: 'Pausas',
            summary: 'Cuándo parar y cómo dividir la pausa',
            figures: { driving: 'Conducción', whole: 'Pausa' },
            sections: {
                whole: {
                    title: 'Detente 45 minutos',
                    text: 'Tras 4 h 30 min de conducción como máximo, haz una pausa de 45 minutos o empieza un descanso. Durante la pausa no hagas ningún trabajo. Después, la cuenta vuelve a cero.',
                },
                split: {
                    title: 'O 15 minutos y luego 30',
                    text: 'Puedes dividir la pausa en dos, solo en ese orden. La segunda parte toca, como tarde, al sumar 4 h 30 min de conducción.\nEn los servicios discrecionales de viajeros valen dos partes cualesquiera de al menos 15 minutos que sumen 45.',
                },
                work: {
                    title: 'El trabajo también exige pausas',
                    text: 'No puedes trabajar más de 6 horas sin pausa, y conducir cuenta como trabajo. Una jornada de 6 a 9 horas de trabajo exige 30 minutos de pausas, y una más larga, 45. Cada pausa debe durar al menos 15 minutos.',
                },
            },
            questions: {
                second: {
                    text: 'Has hecho una pausa de 25 minutos. ¿Cuánto debe durar la segunda parte?',
                    a: '20 minutos',
                    b: '30 minutos',
                    c: '45 minutos',
                    why: 'En el transporte de mercancías, la segunda parte es de al menos 30 minutos, aunque la primera se haya alargado.',
                },
            },
        },
        rest: {
            title: 'Descanso diario y semanal',
            summary: 'Cuánto descansar y cuándo empezar',
            figures: { daily: 'Diario', weekly: 'Semanal' },
            sections: {
                daily: {
                    title: 'Once horas de cada 24',
                    text: 'Las 24 horas empiezan al terminar tu último descanso diario o semanal, y solo cuenta lo que descanses dentro de ellas.\nPuedes dividir el período de descanso diario normal en 3 horas y luego 9. Entre dos descansos semanales, puedes tomar tres veces uno reducido, de 9 horas.',
                },
                weekly: {
                    title: 'Descanso semanal a los seis días como tarde',
                    text: 'Empiézalo, como tarde, seis períodos de 24 horas después de terminar el anterior. El descanso semanal normal dura al menos 45 horas y no puedes pasarlo en el vehículo. Si necesitas alojamiento, lo paga tu empresa.',
                },
                reduced: {
                    title: 'Si lo reduces, compénsalo',
                    text: 'En dos semanas seguidas siempre debe haber dos descansos semanales, y uno puede reducirse a 24 horas. Añade las horas que falten, de una sola vez, a un descanso de al menos 9 horas antes de que termine la tercera semana siguiente.',
                },
            },
            questions: {
                latest: {
                    text: 'Tu jornada empieza a las 06:00 y no te quedan reducciones. ¿A qué hora debe empezar, como tarde, un descanso diario ininterrumpido?',
                    a: '19:00',
                    b: '21:00',
                    c: '24:00',
                    why: 'Las 11 horas deben completarse antes de las 06:00 del día siguiente.',
                },
                owed: {
                    text: 'Reduces tu descanso semanal a 30 horas. ¿Qué debes compensar?',
                    a: 'Nada',
                    b: '15 horas, por partes si quiero',
                    c: '15 horas de una sola vez',
                    why: 'Faltaron 15 horas para las 45, y la compensación se toma entera.',
                },
            },
        },
        card: {
            title: 'Tu tarjeta de conductor',
            summary: 'Uso, descarga y pérdida',
            sections: {
                use: {
                    title: 'Una tarjeta, y solo tuya',
                    text: 'Insértala al hacerte cargo del vehículo y déjala dentro hasta que termine tu jornada. No uses nunca la de otra persona, ni una defectuosa o caducada.',
                },
                country: {
                    title: 'Introduce el país',
                    text: 'Introdúcelo o confírmalo al empezar y al terminar la jornada.\nTras cruzar una frontera, detente en el lugar más cercano posible e introduce el nuevo país. El tacógrafo inteligente de versión 2 registra el cruce por sí solo.',
                },
                download: {
                    title: 'Descárgala cada 28 días',
                    text: 'Una tarjeta llena sobrescribe sus días más antiguos. La descarga hace una copia y no borra nada. La empresa debe conservar los archivos al menos 12 meses.',
                },
                renew: {
                    title: 'Renuévala con tiempo',
                    text: 'Una tarjeta dura cinco años como máximo. Solicita la siguiente al menos 15 días hábiles antes de que caduque.',
                },
                lost: {
                    title: 'Pérdida, robo o avería',
                    text: 'Denuncia la pérdida o el robo ante las autoridades, y devuelve la tarjeta si está defectuosa. Solicita otra en un plazo de 7 días naturales.',
                },
                without: {
                    title: 'Hasta que llegue la nueva',
                    text: 'Si puedes probar la pérdida, el robo o la avería, puedes conducir 15 días naturales, o más solo para volver a la base. Esto no vale para una tarjeta caducada.\nHaz una impresión al principio y al final de cada viaje. Anota tu nombre, tu número de tarjeta o de permiso y los tiempos que falten, y fírmala.',
                },
            },
            questions: {
                lost: {
                    text: 'Tu tarjeta deja de funcionar en ruta. ¿Puedes seguir conduciendo?',
                    a: 'No, hasta tener una tarjeta nueva',
                    b: 'Sí, 15 días, con impresiones firmadas',
                    c: 'Sí, con la tarjeta de otra persona',
                    why: 'Las impresiones sustituyen a la tarjeta. Solicita otra en un plazo de 7 días.',
                },
            },
        },
        modes: {
            title: 'Los cuatro modos',
            summary: 'Conducción, trabajo, disponibilidad y descanso',
            sections: {
                driving: {
                    title: 'Conducción',
                    text: 'Se registra sola cuando el vehículo se mueve. Los otros tres modos los eliges tú, así que mira la pantalla en cada parada.',
                },
                work: {
                    title: 'Otro trabajo',
                    text: 'Carga, revisiones, repostaje, papeleo y cualquier trabajo para otra empresa. El tacógrafo pasa a este modo cuando el vehículo se detiene.',
                },
                available: {
                    title: 'Disponibilidad',
                    text: 'Una espera cuya duración conoces de antemano, o ir junto a quien conduce con el vehículo en marcha. Una espera de duración desconocida es trabajo.\nSi conduces en solitario, Tachomira nunca cuenta la disponibilidad como pausa.',
                },
                rest: {
                    title: 'Pausa o descanso',
                    text: 'Tiempo que es solo tuyo. Las vacaciones y las bajas médicas también van con este símbolo.',
                },
            },
            questions: {
                loading: {
                    text: 'Vigilas la carga de tu remolque. ¿Qué modo corresponde?',
                    a: 'Otro trabajo',
                    b: 'Disponibilidad',
                    c: 'Pausa o descanso',
                    why: 'Supervisar la carga es trabajo, aunque no levantes nada.',
                },
            },
        },
        'manual-entries': {
            title: 'Entradas manuales',
            summary: 'Cómo justificar el tiempo con la tarjeta fuera',
            sections: {
                gap: {
                    title: 'Un hueco no es descanso',
                    text: 'Mientras está fuera del tacógrafo, tu tarjeta no registra nada. Debes introducir tú ese tiempo, o no podrás demostrar que descansaste.',
                },
                enter: {
                    title: 'Rellénalo al insertar la tarjeta',
                    text: 'El tacógrafo muestra cuándo se extrajo la tarjeta y ofrece una entrada manual. Acepta, introduce cada período de descanso, trabajo o disponibilidad hasta ese momento y confirma antes de arrancar.',
                },
                missed: {
                    title: 'Si se te olvidó',
                    text: 'No puedes añadir la entrada a la tarjeta más tarde, y un agente puede considerar el hueco una infracción.\nPara justificar ese tiempo, haz una impresión antes de conducir, anota en ella qué hiciste y cuándo, y fírmala. Llévala contigo 56 días.',
                },
            },
            questions: {
                holiday: {
                    text: 'Vuelves de una semana de vacaciones. ¿Qué introduces?',
                    a: 'Nada',
                    b: 'Disponibilidad',
                    c: 'Descanso',
                    why: 'Las vacaciones se introducen como descanso. Sin la entrada, la semana queda sin datos.',
                },
            },
        },
        'ferry-and-crew': {
            title: 'Transbordador y conducción en equipo',
            summary: 'Dos casos en los que el descanso cambia',
            sections: {
                ferry: {
                    title: 'En transbordador o tren',
                    text: 'Puedes interrumpir dos veces un descanso diario normal o uno semanal reducido, durante una hora en total, pero nunca uno diario reducido. Necesitas camarote, cama o litera. Activa el símbolo de transbordador/tren además del de descanso.\nPara interrumpir un descanso semanal normal, necesitas camarote y una travesía prevista de 8 horas o más.',
                },
                crew: {
                    title: 'Con dos conductores',
                    text: 'Cada conductor necesita 9 horas de descanso en un período de 30 horas, con el vehículo parado. Pasada la primera hora, ambos deben ir a bordo durante toda la conducción.\nPuedes hacer una pausa de 45 minutos mientras conduce la otra persona, si no le prestas ayuda. En cada relevo hay que cambiar las tarjetas de ranura.',
                },
            },
            questions: {
                moves: {
                    text: 'Durante un descanso en transbordador mueves el camión tres veces, 5 minutos cada vez. ¿Está permitido?',
                    a: 'Sí, es menos de una hora',
                    b: 'No, el máximo es dos veces',
                    c: 'No, un descanso nunca se puede interrumpir',
                    why: 'Se aplican ambos límites: dos interrupciones y una hora en total.',
                },
            },
        },
        roadside: {
            title: 'Un control en carretera',
            summary: 'Qué mostrar y cómo explicarte',
            sections: {
                show: {
                    title: 'Qué debes llevar',
                    text: 'Tu tarjeta de conductor y todos los registros manuales, impresiones y hojas de registro de hoy y de los 56 días anteriores. Lleva papel de repuesto para la impresora.',
                },
                explain: {
                    title: 'Si tuviste que superar un límite',
                    text: 'Si la seguridad vial lo permite, puedes superarlo para llegar a un punto de parada adecuado, pero solo lo que exija la seguridad de las personas, del vehículo o de la carga.\nAnota el motivo en una impresión en cuanto llegues. El registro seguirá mostrando una infracción, y el agente valorará tu nota.',
                },
                app: {
                    title: 'Compruébalo tú antes',
                    text: '«Control en carretera», en Inicio, muestra tus infracciones y huecos, incluso sin conexión, y en el idioma del agente. No sustituye a tu tarjeta ni a las impresiones.',
                },
            },
            questions: {
                note: {
                    text: 'Un accidente corta la carretera y llegas a un área de descanso 20 minutos tarde. ¿Cuándo anotas el motivo?',
                    a: 'En cuanto paro',
                    b: 'Al final de la semana',
                    c: 'Cuando lo pida un agente',
                    why: 'Hay que anotarlo, como tarde, al llegar al lugar de parada.',
                },
            },
        },
    },
    examples: {
        extendedDay: '10 horas de conducción, por primera vez esta semana.',
        thirdExtension: 'La misma jornada, por tercera vez esta semana.',
        wholeBreak:
            '4 h 30 min de conducción, una pausa de 45 minutos y más conducción.',
        splitBreak: '15 minutos y luego 30. La cuenta vuelve a cero.',
        splitReversed: '30 minutos y luego 15. La cuenta sigue corriendo.',
        fullRest: 'Trabajo de 06:00 a 19:00 y luego 11 horas de descanso.',
        lateRest:
            'Trabajo de 06:00 a 22:00. El descanso dura 11 horas, pero solo 8 caen dentro de las 24.',
        stopOnRest: 'Una parada de 45 minutos en modo descanso.',
        stopOnWork: 'La misma parada en modo «otro trabajo» no es una pausa.',
        nightUnknown: 'La tarjeta pasó la noche fuera y no se introdujo nada.',
        nightEntered:
            'La misma noche, introducida como descanso a la mañana siguiente.',
        ferryRest:
            '11 horas de descanso en tres partes, con 20 minutos para embarcar y 20 para desembarcar.',
        crewDay:
            'Los turnos de un conductor en una jornada de 18 horas, y luego 9 horas de descanso.',
        blockedRoad:
            'La carretera estaba cortada y la pausa llegó 20 minutos tarde.',
    },
};
