export default {
    tab: 'Incidentes',
    groups: {
        tampering: 'Posible manipulación',
        overspeed: 'Excesos de velocidad',
        event: 'Otros incidentes',
        fault: 'Fallos',
    },
    types: {
        power_cut: {
            title: 'Corte de corriente',
            text: 'El tacógrafo o su sensor de movimiento se quedó sin corriente, así que puede haber conducción sin registrar. Ocurre con la batería agotada o desconectada, y también al quitar un fusible. Pregunta el motivo y guarda la factura si hubo reparación.',
        },
        motion_conflict: {
            title: 'Conflicto de movimiento',
            text: 'El sensor de movimiento y una segunda fuente no coincidieron sobre el movimiento del vehículo. Puede deberse a una grúa o a una travesía sin el símbolo de transbordador/tren, y también a un imán en el sensor. Pregunta el motivo y haz revisar el sensor si se repite.',
        },
        motion_data_error: {
            title: 'Sin señal del sensor de movimiento',
            text: 'La señal del sensor de movimiento se cortó o no era fiable. Ocurre con un cable desgastado, y también al desconectar el sensor. Pide a un taller que revise el cable y sus precintos.',
        },
        gnss_anomaly: {
            title: 'Señal de satélite no fiable',
            text: 'El tacógrafo detectó una señal de satélite interferida o falsa. La causa puede ser externa o un aparato a bordo. Pregunta al conductor dónde ocurrió.',
        },
        unit_security: {
            title: 'Violación de la seguridad del tacógrafo',
            text: 'El tacógrafo detectó un posible intento de manipulación. También puede deberse a una tarjeta o una pieza defectuosa. Pide a un taller autorizado que lo revise.',
        },
        sensor_security: {
            title: 'Violación de la seguridad del sensor de movimiento',
            text: 'El sensor de movimiento avisó de un posible intento de manipulación. Pide a un taller autorizado que revise el sensor y sus precintos.',
        },
        overspeed: {
            title: 'Exceso de velocidad',
            text: 'El vehículo superó durante más de un minuto el límite fijado en su tacógrafo. Háblalo con el conductor y haz revisar el limitador de velocidad si ocurre en llano.',
        },
        driving_without_card: {
            title: 'Conducción sin tarjeta adecuada',
            text: 'El vehículo se movió sin una tarjeta de conductor válida en la ranura del conductor, o con una tarjeta en la otra ranura que no permite conducir.',
        },
        insertion_while_driving: {
            title: 'Tarjeta insertada en marcha',
            text: 'Se insertó una tarjeta con el vehículo ya en marcha. Debe estar dentro antes de que el vehículo se mueva.',
        },
        invalid_card: {
            title: 'Inserción de una tarjeta no válida',
            text: 'El tacógrafo rechazó una tarjeta caducada, aún no válida, sustituida o defectuosa. Comprueba sus fechas y limpia el chip.',
        },
        card_conflict: {
            title: 'Conflicto de tarjetas',
            text: 'En las ranuras había dos tarjetas que no pueden usarse juntas, como una de conductor y una de taller.',
        },
        card_not_closed: {
            title: 'Tarjeta mal extraída',
            text: 'La tarjeta salió antes de que el tacógrafo terminara de escribir en ella. Mira si el registro del conductor tiene un hueco a esta hora.',
        },
        time_overlap: {
            title: 'Dos tacógrafos con distinta hora',
            text: 'La tarjeta se insertó a una hora anterior a la de su última extracción. Uno de los dos tacógrafos tiene mal la hora, y un taller puede ajustarla.',
        },
        time_conflict: {
            title: 'Reloj del tacógrafo desajustado',
            text: 'El reloj del tacógrafo no coincidía con la hora del satélite. Si se repite, pide a un taller que lo revise.',
        },
        no_position: {
            title: 'Sin posición por satélite',
            text: 'El tacógrafo estuvo sin posición durante más de tres horas de conducción. Comprueba que nada tapa el aparato ni su antena.',
        },
        gnss_error: {
            title: 'El receptor de satélite no respondió',
            text: 'El tacógrafo no pudo comunicarse con su receptor de satélite durante más de 20 minutos de marcha. Pide a un taller que revise la conexión.',
        },
        radio_error: {
            title: 'El módulo de control remoto no respondió',
            text: 'El tacógrafo no pudo comunicarse con el módulo de radio con el que los agentes controlan a distancia los vehículos en marcha. Pide a un taller que revise la conexión.',
        },
        unit_fault: {
            title: 'Fallo del tacógrafo',
            text: 'Falló una parte del tacógrafo. Si está averiado, un taller autorizado debe repararlo cuanto antes, y en ruta si el vehículo no puede volver en una semana. Hasta entonces, el conductor anota lo que no se registre.',
        },
        card_fault: {
            title: 'Fallo de la tarjeta',
            text: 'Una tarjeta falló mientras se usaba. Si el defecto es de la tarjeta, el conductor debe solicitar otra en un plazo de 7 días y hacer impresiones mientras tanto.',
        },
        other: {
            title: 'Incidente sin significado estándar',
            text: 'Un taller puede consultar este código en el manual del fabricante.',
        },
    },
    codes: {
        x11: 'Sensor de movimiento no reconocido',
        x12: 'Tarjeta no reconocida como auténtica',
        x13: 'Cambio del sensor de movimiento',
        x17: 'Carcasa del tacógrafo abierta',
        x24: 'Carcasa del sensor de movimiento abierta',
        x31: 'Fallo interno del tacógrafo',
        x32: 'Fallo de la impresora',
        x33: 'Fallo de la pantalla',
        x34: 'Fallo de descarga',
        x35: 'Fallo del sensor de movimiento',
    },
    speed: '{{speed}}\u00a0km/h',
    seconds: '{{seconds}}\u00a0s',
    notEnded: 'Sin final registrado',
    facts: {
        lasted: 'Duración',
        topSpeed: 'Velocidad máxima',
        averageSpeed: 'Velocidad media',
        code: 'Código para el taller',
    },
    noCard: 'Sin tarjeta insertada',
    more: 'Ver más incidentes',
    showAll: 'Ver todos los incidentes',
    showingAll: 'Estos son los incidentes de todas las fechas.',
    showRange: 'Solo los días elegidos',
    empty: {
        title: 'Sin incidentes ni fallos',
        range: 'Los archivos no contienen incidentes, fallos ni excesos de velocidad en estos días.',
        all: 'Los archivos no contienen ningún incidente, fallo ni exceso de velocidad.',
    },
};
