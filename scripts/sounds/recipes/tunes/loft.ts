// "Rooftops After Dark": slow, swung jazz in E flat, for vibes and brushes.

const GROOVE = `
keys   | 3+5+7+9:2.5 3+7:1.5 | 3+5+7+9:1.5 3+5+7:2 -:.5 |
kick   | x:2.5 x:1.5         | x:1.5 x x:1.5            |
brush  | - x:2 x |
shaker | x x:.5 x:.5 x x:.5 x:.5 |
`;

export const LOFT = `
tempo 64
beats 4
swing 0.62
echo 0.55
voice melody vibes   0.7
voice keys   keys    0.24 Ab3
voice bass   upright 0.72 Eb2
voice kick   kick    0.5
voice brush  brush   0.4
voice shaker shaker  0.35
form A A2 B A2 end

[A]
chords | Fm9                                      | Bb9               |
melody | -:.5 C5:.5 Eb5:.5 F5:.5 G5:1.5 Eb5:.5    | F5:1.5 D5:.5 C5:2 |
chords | Ebmaj9                                   | Cm9               |
melody | -:.5 Bb4:.5 D5:.5 Eb5:.5 F5 D5:.5 Bb4:.5 | C5:3 -            |
bass   | 1:1.5 1:.5 5:2                           | 1:2 5 3           |
${GROOVE}

[A2]
chords | Fm9                                     | Bb7b9               |
melody | -:.5 C5:.5 Eb5:.5 F5:.5 G5 Ab5:.5 G5:.5 | F5:1.5 D5:.5 B4 Ab4 |
chords | Ebmaj9                                  | Eb9                 |
melody | G4:.5 Bb4:.5 D5:.5 F5:.5 D5:1.5 Bb4:.5  | Eb5:2.5 -:1.5       |
bass   | 1:1.5 1:.5 5:2                          | 1:2 5 3             |
${GROOVE}

[B]
chords | Abmaj9                                 | Db9                  |
melody | Bb5:1.5 G5:.5 Eb5 G5:.5 Bb5:.5         | Ab5:1.5 F5:.5 Eb5:2  |
chords | Gm7                                    | C7b9                 |
melody | -:.5 D5:.5 F5:.5 G5:.5 Bb5 G5:.5 F5:.5 | E5:1.5 Db5:.5 Bb4 G4 |
bass   | 1 3 5 3 |
${GROOVE}

[end]
chords | Db9                   | Ebmaj9        |
melody | F5 Eb5:.5 B4:.5 Ab4:2 | Bb4:2 -:2     |
keys   | 3+5+7+9:4             | 3+5+7+9:2 -:2 |
bass   | 1:2 5:2               | 1:2 -:2       |
`;
