export default {
    continuous_driving: {
        title: 'Pausa tardía',
        short: 'Pausa',
        you: 'Condujiste <b>{{measured}}</b> sin una pausa completa. El límite es de {{limit}}.',
        driver: 'Condujo <b>{{measured}}</b> sin una pausa completa. El límite es de {{limit}}.',
    },
    daily_driving: {
        title: 'Exceso de conducción diaria',
        short: 'Conducción diaria',
        you: 'Condujiste <b>{{measured}}</b> entre dos descansos diarios. Ese día el límite era de {{limit}}.',
        driver: 'Condujo <b>{{measured}}</b> entre dos descansos diarios. Ese día el límite era de {{limit}}.',
    },
    weekly_driving: {
        title: 'Exceso de conducción semanal',
        short: 'Conducción semanal',
        you: 'Condujiste <b>{{measured}}</b> en una semana. El límite es de {{limit}}.',
        driver: 'Condujo <b>{{measured}}</b> en una semana. El límite es de {{limit}}.',
    },
    fortnightly_driving: {
        title: 'Exceso de conducción bisemanal',
        short: 'Conducción bisemanal',
        you: 'Condujiste <b>{{measured}}</b> en dos semanas seguidas. El límite es de {{limit}}.',
        driver: 'Condujo <b>{{measured}}</b> en dos semanas seguidas. El límite es de {{limit}}.',
    },
    daily_rest: {
        title: 'Descanso diario insuficiente',
        short: 'Descanso diario',
        you: 'Tu descanso más largo en 24 horas fue de <b>{{measured}}</b>. Debía ser de al menos {{limit}}.',
        driver: 'Su descanso más largo en 24 horas fue de <b>{{measured}}</b>. Debía ser de al menos {{limit}}.',
    },
    daily_rest_crew: {
        title: 'Descanso diario insuficiente en equipo',
        short: 'Descanso en equipo',
        you: 'Tu descanso más largo en 30 horas fue de <b>{{measured}}</b>. Debía ser de al menos {{limit}}.',
        driver: 'Su descanso más largo en 30 horas fue de <b>{{measured}}</b>. Debía ser de al menos {{limit}}.',
    },
    weekly_rest_late: {
        title: 'Descanso semanal tardío',
        short: 'Desc. semanal tardío',
        you: 'Pasaron <b>{{measured}}</b> entre tu descanso semanal y el siguiente. El límite es de {{limit}}, es decir, seis días.',
        driver: 'Pasaron <b>{{measured}}</b> entre su descanso semanal y el siguiente. El límite es de {{limit}}, es decir, seis días.',
    },
    weekly_rest_short: {
        title: 'Descanso semanal insuficiente',
        short: 'Descanso semanal',
        you: 'Tu descanso semanal duró <b>{{measured}}</b>. Debía ser de al menos {{limit}}.',
        driver: 'Su descanso semanal duró <b>{{measured}}</b>. Debía ser de al menos {{limit}}.',
    },
    weekly_rest_two_weeks: {
        title: 'Falta un descanso semanal en dos semanas',
        short: 'Descanso bisemanal',
        you: 'En estas dos semanas te faltó un descanso semanal de {{limit}}. El que más se acercó duró <b>{{measured}}</b>.',
        driver: 'En estas dos semanas le faltó un descanso semanal de {{limit}}. El que más se acercó duró <b>{{measured}}</b>.',
    },
    weekly_rest_compensation: {
        title: 'Descanso semanal reducido sin compensar',
        short: 'Compensación',
        you: 'Tomaste un descanso semanal de <b>{{measured}}</b> en lugar de {{limit}} y no compensaste a tiempo la diferencia de {{difference}}.',
        driver: 'Tomó un descanso semanal de <b>{{measured}}</b> en lugar de {{limit}} y no compensó a tiempo la diferencia de {{difference}}.',
    },
    continuous_work: {
        title: 'Exceso de trabajo sin pausa',
        short: 'Trabajo continuo',
        you: 'Trabajaste <b>{{measured}}</b> sin pausa. El límite es de {{limit}}.',
        driver: 'Trabajó <b>{{measured}}</b> sin pausa. El límite es de {{limit}}.',
    },
    work_breaks: {
        title: 'Pausas de trabajo insuficientes',
        short: 'Pausas de trabajo',
        you: 'Tus pausas sumaron <b>{{measured}}</b>. Una jornada de esta duración exige {{limit}}.',
        driver: 'Sus pausas sumaron <b>{{measured}}</b>. Una jornada de esta duración exige {{limit}}.',
    },
    weekly_working_time: {
        title: 'Exceso de trabajo semanal',
        short: 'Trabajo semanal',
        you: 'Trabajaste <b>{{measured}}</b> en una semana, conducción incluida. El límite es de {{limit}}.',
        driver: 'Trabajó <b>{{measured}}</b> en una semana, conducción incluida. El límite es de {{limit}}.',
    },
    night_work: {
        title: 'Exceso de trabajo nocturno',
        short: 'Trabajo nocturno',
        you: 'Trabajaste <b>{{measured}}</b> en un período de 24 horas con trabajo nocturno. El límite es de {{limit}}.',
        driver: 'Trabajó <b>{{measured}}</b> en un período de 24 horas con trabajo nocturno. El límite es de {{limit}}.',
    },
    figures: '{{measured}} de {{limit}}',
    severity: { minor: 'Leve', serious: 'Grave', very_serious: 'Muy grave' },
    euCategory: {
        MI: 'leve',
        SI: 'grave',
        VSI: 'muy grave',
        MSI: 'de máxima gravedad',
    },
    source: {
        regulation: 'Reglamento 561/2006, artículo {{article}}.',
        directive: 'Directiva 2002/15, artículo {{article}}.',
        category: 'Categoría UE: {{category}}.',
    },
    periods: {
        driving_day: 'Jornada de conducción',
        working_day: 'Jornada de trabajo',
        duty: 'De servicio',
    },
    reasons: {
        available_not_break: 'La disponibilidad no se cuenta como pausa',
        available_not_rest: 'La disponibilidad no es descanso',
        work_not_break: 'El trabajo no es una pausa',
        out_of_scope: 'Conducir fuera de ámbito cuenta como trabajo',
        not_recorded: 'No se registró nada',
        break_too_short: 'Menos de 15 min: no es una pausa',
        first_part_only: 'Primera parte de una pausa, sin 30 min después',
        second_part_too_short: 'La segunda parte de la pausa exige 30 min',
        rest_too_short_to_end_day:
            'No basta para cerrar la jornada de conducción',
        ferry_movement: 'Embarque o desembarque de un transbordador o tren',
        outside_window: 'Demasiado tarde: el plazo del día ya se había agotado',
        not_longest_rest: 'Solo cuenta el descanso ininterrumpido más largo',
        interrupts_rest: 'Esto interrumpió el descanso',
        manual_entry: 'Introducido a mano, y no como descanso',
        assumed_rest: 'Sin registrar: se toma como descanso',
        too_short_for_weekly_rest: 'No basta como descanso semanal',
        counted_for_other_week: 'Cuenta para otra semana',
        regular_weekly_rest:
            'Cuenta, pero dos semanas exigen dos descansos semanales',
        too_short_to_compensate:
            'No sobra bastante tras el descanso que ya era obligatorio',
    },
    notes: {
        no_extension_left:
            'Ya se habían usado las dos ampliaciones a 10 horas de esa semana.',
        no_reduction_left:
            'Ya se habían usado los tres descansos diarios reducidos desde el último descanso semanal.',
        crew_window:
            'En la conducción en equipo, el descanso diario debe completarse en un período de 30 horas.',
        ferry_bunk_assumed:
            'Se supone que había litera en el transbordador o el tren, o camarote si el descanso semanal era normal.',
        ferry_not_joined:
            'Un descanso diario en transbordador o tren puede interrumpirse dos veces, durante una hora en total, y solo si es un descanso normal.',
        gaps_assumed_rest:
            'Se mantiene aunque todo el tiempo sin registrar fuera descanso.',
        international_goods:
            'Está permitido en el transporte internacional de mercancías si los descansos reducidos empezaron fuera del país de la empresa y del país de residencia del conductor. Un gestor puede activarlo en la ficha del conductor.',
    },
};
