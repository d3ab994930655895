/** In minutes, but for the two counts. Reaching a limit is lawful. */
export const LIMITS = {
    // Regulation 561/2006, Article 7
    continuousDriving: 270,
    fullBreak: 45,
    firstBreakPart: 15,
    secondBreakPart: 30,

    // Article 6
    dailyDriving: 540,
    extendedDriving: 600,
    extensionsPerWeek: 2,
    weeklyDriving: 3360,
    fortnightlyDriving: 5400,

    // Decision C(2011) 3759: too short for a daily rest, yet it ends the day
    restEndingDay: 420,

    // Articles 4(g) and 8(2) to (5)
    dailyRest: 660,
    reducedDailyRest: 540,
    firstRestPart: 180,
    reductionsBetweenWeeklyRests: 3,
    restWindow: 1440,
    crewRestWindow: 1800,

    // Articles 4(h) and 8(6)
    weeklyRest: 2700,
    reducedWeeklyRest: 1440,
    attemptedWeeklyRest: 1200,
    twoWeeklyRests: 4140,
    betweenWeeklyRests: 8640,

    // Article 9(1)
    ferryInterruptions: 60,

    // Directive 2002/15, Articles 4, 5 and 7
    continuousWork: 360,
    weeklyWork: 3600,
    nightWork: 600,
};
