/**
 * A bounded set of connections that never turns a newcomer away, since it may be the scorekeeper. The oldest connection
 * of the address that holds the most makes room, so a device that floods the board pushes out only itself.
 */
export class Crowd<Member> {
    private readonly addresses = new Map<Member, string | undefined>();

    constructor(
        private readonly limit: number,
        private readonly turnOut: (member: Member) => void,
    ) {}

    get members(): Iterable<Member> {
        return this.addresses.keys();
    }

    add(member: Member, address: string | undefined): void {
        this.addresses.set(member, address);
        if (this.addresses.size <= this.limit) return;
        const counts = new Map<string | undefined, number>();
        for (const held of this.addresses.values()) counts.set(held, (counts.get(held) ?? 0) + 1);
        const most = Math.max(...counts.values());
        const [oldest] = [...this.addresses].find(([, held]) => counts.get(held) === most) ?? [member];
        this.delete(oldest);
        this.turnOut(oldest);
    }

    delete(member: Member): void {
        this.addresses.delete(member);
    }
}
