export interface Nation {
  name: string;
  givenNames: string[];
  surnames: string[];
  /** The run of the portraits' skin tones that its players are drawn from. */
  skinTones: [lightest: number, darkest: number];
}

const nation = (
  name: string,
  skinTones: Nation["skinTones"],
  givenNames: string,
  surnames: string,
): Nation => ({
  name,
  skinTones,
  givenNames: givenNames.split(/\s+/),
  surnames: surnames.split(/\s+/),
});

// Chosen so that no pairing is the name of a famous player.
export const NATIONS = [
  nation(
    "England",
    [0, 4],
    `Alfie Archie Bradley Callum Connor Dylan Elliot Ethan Finley Freddie George
     Isaac Jamie Joel Kieran Lewis Louie Nathan Oliver Owen Reece Rory Theo Toby`,
    `Ashworth Bancroft Birchall Blackwood Bramley Calloway Cartwright Colbeck
     Dunmore Eastwood Ellery Fairhurst Farrow Garside Hadley Halliwell Harcourt
     Hartley Holloway Kendrick Langley Lockwood Marlow Mayfield Norcross Oakley
     O'Dell Pemberton Prescott Radcliffe Redfern Rowntree Sheldrake Stanhope
     Thackeray Thornley Underwood Wainwright Whitlock Winslow Woodhall Yardley`,
  ),
  nation(
    "Spain",
    [0, 2],
    `Adrián Aitor Álvaro Andrés Asier Bruno Darío Diego Eloy Gonzalo Guillem
     Héctor Hugo Iker Ismael Jaime Joaquín Marcos Mateo Nicolás Óscar Rubén Unai`,
    `Aguado Alcaide Aranda Arroyo Ballester Barrera Bermejo Cabello Calderón
     Carrión Cifuentes Cordero Escribano Esteve Ferrándiz Gallardo Granados
     Ibáñez Izaguirre Jurado Lafuente Lozano Maldonado Manzano Montalbán Naranjo
     Olmedo Pacheco Palomar Peñalver Quesada Quintana Robledo Salcedo Santamaría
     Segura Tejada Urrutia Valcárcel Villalba Zamorano Zúñiga`,
  ),
  nation(
    "Germany",
    [0, 2],
    `Anton Arne Bennet Clemens Emil Finn Hannes Henrik Jannik Jonas Jörn Justus
     Kilian Konstantin Lennart Linus Malte Mattis Moritz Ole Silas Til Valentin`,
    `Müller Achterberg Bergmann Böttcher Brückner Dietrich Ebeling Engelhardt
     Falkner Fröhlich Gerlach Grünewald Hagedorn Hellwig Jäger Kessler Köhler
     Krämer Lindner Lorenz Mertens Möhring Naumann Oswald Pfeiffer Reinhardt
     Röder Sandner Schäfer Schröter Seidel Steinbach Thalberg Ullmann Vogler
     Wendland Weißmann Winkler Ziegler`,
  ),
  nation(
    "France",
    [0, 5],
    "Baptiste Bastien Clément Corentin Étienne Gaël Loïc Maxence Rémi Théo",
    `Aubert Beaulieu Chevrier Delacroix Fontenay Garnier Lacombe Lemaître
     Marchand Perrault Rousselle Vasseur`,
  ),
  nation(
    "Brazil",
    [1, 5],
    "Breno Caio Davi Enzo Heitor Iago Kauã Murilo Otávio Renan",
    `Albuquerque Assunção Bittencourt Brandão Camargo Falcão Furtado Macedo
     Magalhães Peixoto Queiroz Siqueira`,
  ),
  nation(
    "Argentina",
    [0, 2],
    "Agustín Bautista Benicio Ciro Facundo Lisandro Nahuel Ramiro Santino Tomás",
    `Albornoz Bellini Bustamante Carranza Echagüe Ferraro Lucero Maidana Olivera
     Quiroga Sosa Toledo`,
  ),
  nation(
    "Netherlands",
    [0, 4],
    "Bram Floris Gijs Jelle Joost Niek Ruben Sander Stijn Thijs",
    `Bakhuis Brouwer Dekker Hoekstra Kuiper Meijerink Oosterhuis Roelofs
     Terpstra Veenstra Verbeek Zijlstra`,
  ),
  nation(
    "Portugal",
    [1, 4],
    "Afonso Dinis Duarte Gaspar Lourenço Martim Salvador Simão Tomé Vasco",
    `Abrantes Bettencourt Caldeira Figueira Galvão Loureiro Meireles Nogueira
     Pimentel Quintela Sampaio Valadares`,
  ),
  nation(
    "Denmark",
    [0, 1],
    "Asger Aksel Esben Frederik Jeppe Laurits Malthe Søren Troels Villads",
    `Bjerregaard Brøndum Dalgaard Holmgaard Kjærsgaard Lundgren Mølgaard
     Nørskov Østergaard Skovby Thygesen Winther`,
  ),
  nation(
    "Poland",
    [0, 1],
    "Bartosz Błażej Cezary Filip Igor Kacper Łukasz Miłosz Szymon Tymon",
    `Baranowski Chmielewski Dąbek Górecki Jabłoński Kaczmarek Majewski Olszewski
     Pawlak Sokołowski Wróbel Zawadzki`,
  ),
  nation(
    "Nigeria",
    [4, 5],
    "Chidi Dayo Ebuka Femi Ikenna Kayode Nnamdi Obinna Segun Tunde",
    `Adeleke Afolabi Akinola Bankole Chukwuma Ekwueme Nwosu Obiora Odukoya
     Ogunleye Okonjo Oyelaran`,
  ),
  nation(
    "Senegal",
    [4, 5],
    "Abdou Alioune Babacar Daouda Djibril Lamine Malick Modou Ousseynou Serigne",
    `Badiane Diagne Diatara Dieng Goudiaby Mbengue Ndour Niasse Samb Seck Sonko
     Wade`,
  ),
];
